import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import { type CatalogKey, STEP_CATALOG } from '@/app/constants/stepCatalog';

import { describeTimer } from './summarizeSteps';

interface CatalogTileProps {
  catalogKey: CatalogKey;
  /** The step number that the tile will get in the routine, or null while it is not selected. */
  position: number | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function CatalogTile({ catalogKey, position, isDisabled, onPress }: CatalogTileProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { icon, color, timerMinutes } = STEP_CATALOG[catalogKey];
  const title = t(`routines.catalog.${catalogKey}`);
  const isSelected = position !== null;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={title}
      disabled={isDisabled}
      onPress={onPress}
      className={`${fontScale > 1.15 ? 'basis-[45%]' : 'basis-[30%]'} grow items-center rounded-control border-2 bg-surfaceInset px-0.5 py-2.5 active:opacity-70 ${isSelected ? 'border-primary' : 'border-transparent'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <IconDisc icon={icon} color={color} size={48} />
      <Text variant="caption" className="mt-1.5 text-center font-strong">
        {title}
      </Text>
      <Text variant="caption" tone="secondary" className="text-center text-[13px]">
        {describeTimer(timerMinutes, t)}
      </Text>
      {isSelected && (
        <View className="absolute right-1 top-1 min-h-6 min-w-6 items-center justify-center rounded-full bg-primary px-1">
          <Text variant="caption" tone="onPrimary" className="font-heavy">
            {position}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
