import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChildAvatar } from '@/app/components/children/ChildAvatar';
import { Button } from '@/app/components/ui/Button';
import { Icon } from '@/app/components/ui/Icon';
import { Row } from '@/app/components/ui/Row';
import { colors } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { getDisplayedAge } from '@/app/domain/children';
import type { Child } from '@/app/domain/records';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';

import { SettingsSection } from './SettingsSection';

export function ChildrenCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { formatClockTime } = useFormatters();
  const { allChildren } = useSelectedChild();

  const summarizeChild = ({ birthDate, targetBedtime }: Child) => {
    const { unit, count } = getDisplayedAge(birthDate, now);
    const age = t(`children.age.${unit}`, { count });
    return t('children.summary', { age, bedtime: formatClockTime(targetBedtime) });
  };

  return (
    <SettingsSection title={t('profile.children')}>
      {allChildren.map((child) => (
        <Row
          key={child.id}
          title={child.name}
          subtitle={summarizeChild(child)}
          leading={<ChildAvatar childId={child.id} size={40} />}
          trailing={<Icon name="pencil" size={20} color={colors.textSecondary} />}
          onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
        />
      ))}
      <Button
        variant="secondary"
        size="compact"
        icon="plus"
        label={t('children.add')}
        onPress={() => navigation.navigate('ChildForm', {})}
      />
    </SettingsSection>
  );
}
