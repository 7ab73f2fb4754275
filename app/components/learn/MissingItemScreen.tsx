import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { useContentDownload } from '@/app/hooks/useContentDownload';

import { MissingContent } from './MissingContent';

/** Takes the place of an article or a quiz that is locked, not downloaded or withdrawn. */
export function MissingItemScreen() {
  const download = useContentDownload();
  return (
    <Screen header={<Header />}>
      <MissingContent download={download} />
    </Screen>
  );
}
