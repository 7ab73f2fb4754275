import { toIconName } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { getAccentColor } from '@/app/constants/theme';

/** The disc of a task or a reward. */
export function PlanIcon({ icon, size = 36 }: { icon: string; size?: number }) {
  return <IconDisc icon={toIconName(icon)} color={getAccentColor(icon)} size={size} />;
}
