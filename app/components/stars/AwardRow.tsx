import { randomUUID } from 'expo-crypto';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Row } from '@/app/components/ui/Row';
import { colors } from '@/app/constants/theme';
import type { StarTask } from '@/app/domain/records';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useAwardStars, useBalancePreview } from '@/app/hooks/useStarPlan';

import { PlanIcon } from './PlanIcon';
import { StarCount } from './StarCount';

/** While the check mark shows, a further tap repeats the same award and adds nothing. */
const CONFIRMATION_DURATION_MS = 1200;

export const AwardRow = memo(function AwardRow({ task }: { task: StarTask }) {
  const { t } = useTranslation();
  const { isPro, requirePro } = useEntitlement();
  const { mutate: awardStars } = useAwardStars();
  const { addToBalance, reloadBalance } = useBalancePreview(task.childId);
  const [awardId, setAwardId] = useState(() => randomUUID());
  const [confirmedAwardId, setConfirmedAwardId] = useState<string | null>(null);
  const isConfirmed = confirmedAwardId === awardId;
  useAnnouncement(isConfirmed ? t('stars.awarded', { count: task.stars }) : undefined);

  useEffect(() => {
    if (!isConfirmed) return;
    const timeout = setTimeout(() => setAwardId(randomUUID()), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isConfirmed]);

  const awardTask = () => {
    setConfirmedAwardId(awardId);
    addToBalance(task.stars);
    awardStars(
      { awardId, tasks: [task] },
      { onError: () => setConfirmedAwardId(null), onSettled: reloadBalance },
    );
  };
  const idleBackground = isPro ? colors.primary : colors.surfaceControl;

  return (
    <Row
      title={task.title}
      tone={isPro ? 'default' : 'secondary'}
      aria-label={t('stars.award', { title: task.title, count: task.stars })}
      disabled={isConfirmed}
      leading={<PlanIcon icon={task.icon} />}
      trailing={
        <View
          className="min-h-9 min-w-16 flex-row items-center justify-center gap-1 rounded-full px-2.5"
          style={{ backgroundColor: isConfirmed ? colors.accent1 : idleBackground }}
        >
          {!isPro && <Icon name="lock" size={14} color={colors.textSecondary} />}
          {isConfirmed ? (
            <Icon name="check-bold" size={20} color={colors.onPrimary} />
          ) : (
            <StarCount
              text={`+${task.stars}`}
              color={isPro ? colors.onPrimary : colors.textSecondary}
            />
          )}
        </View>
      }
      onPress={() => requirePro(awardTask)}
    />
  );
});
