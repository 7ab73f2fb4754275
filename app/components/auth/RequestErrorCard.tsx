import { Card } from '@/app/components/ui/Card';
import { ErrorText } from '@/app/components/ui/ErrorText';

/** An error in a screen's footer, where the clouds would make bare text unreadable. */
export function RequestErrorCard({ message }: { message: string }) {
  return (
    <Card className="p-3">
      <ErrorText message={message} />
    </Card>
  );
}
