import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SlideIndicatorProps {
  slideIndex: number;
  slideCount: number;
}

export function SlideIndicator({ slideIndex, slideCount }: SlideIndicatorProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('children.onboarding.progress', { number: slideIndex + 1, total: slideCount })}
      className="flex-row items-center gap-2"
    >
      {Array.from({ length: slideCount }, (_, index) => (
        <View
          key={index}
          className={`h-2 rounded-full ${index === slideIndex ? 'w-7' : 'w-2'} ${index <= slideIndex ? 'bg-primary' : 'bg-textSecondary'}`}
        />
      ))}
    </View>
  );
}
