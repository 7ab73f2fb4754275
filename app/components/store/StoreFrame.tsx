import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Header } from '@/app/components/ui/Header';
import { Mascot } from '@/app/components/ui/Mascot';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';

import { PerkList } from './PerkList';
import { StoreLinks } from './StoreLinks';

/** Below this window height the offer comes before the perks, so that it needs no scrolling. */
const MIN_REGULAR_HEIGHT = 760;

interface StoreFrameProps extends PropsWithChildren {
  button?: ReactNode;
  onRestore?: () => void;
}

/** The title, perks and pinned links around the offer, or the state that replaces it. */
export function StoreFrame({ button, onRestore, children }: StoreFrameProps) {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const title = t('store.title');
  return (
    <Screen
      header={<Header dismissal="close" title={isCompact ? title : undefined} />}
      footer={
        <>
          {button}
          <StoreLinks onRestore={onRestore} />
        </>
      }
    >
      {!isCompact && (
        <>
          <View className="flex-row flex-wrap items-center justify-center gap-x-2">
            <Mascot size={84} />
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
          <PerkList />
        </>
      )}
      {children}
      {isCompact && <PerkList />}
    </Screen>
  );
}
