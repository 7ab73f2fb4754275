import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';

const VIEWS = ['diary', 'analysis'] as const;
export type SleepView = (typeof VIEWS)[number];

interface SleepViewTabsProps {
  value: SleepView;
  onChange: (view: SleepView) => void;
}

export function SleepViewTabs({ value, onChange }: SleepViewTabsProps) {
  const { t } = useTranslation();
  return (
    <Card className="rounded-button p-1">
      <View role="tablist" className="flex-row">
        {VIEWS.map((view) => (
          <Pressable
            key={view}
            role="tab"
            aria-selected={view === value}
            onPress={() => onChange(view)}
            className={`min-h-11 flex-1 items-center justify-center rounded-[12px] px-1 active:opacity-70 ${view === value ? 'bg-primary' : ''}`}
          >
            <Text
              variant="label"
              tone={view === value ? 'onPrimary' : 'secondary'}
              className="text-[16px]"
            >
              {t(`sleep.views.${view}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
