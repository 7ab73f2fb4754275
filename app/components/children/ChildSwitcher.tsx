import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { ChoiceRow } from '@/app/components/ui/ChoiceRow';
import { Icon } from '@/app/components/ui/Icon';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';

import { ChildAvatar } from './ChildAvatar';

export const ChildSwitcher = memo(function ChildSwitcher() {
  const { t } = useTranslation();
  const { child, allChildren, selectChild } = useSelectedChild();
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useNavigation();

  const openChildForm = () => {
    setIsOpen(false);
    navigation.navigate('ChildForm', {});
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('children.switcherLabel', { name: child.name })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-2 rounded-full bg-surfaceControl pl-1.5 pr-3 active:opacity-70"
      >
        <ChildAvatar childId={child.id} size={32} />
        <Text variant="label" numberOfLines={1} className="shrink text-[16px]">
          {child.name}
        </Text>
        <Icon name="chevron-down" size={20} color={colors.textSecondary} />
      </Pressable>
      {isOpen && (
        <Sheet
          title={t('children.switcherTitle')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="secondary"
              icon="plus"
              label={t('children.add')}
              onPress={openChildForm}
            />
          }
        >
          {allChildren.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              title={name}
              isChecked={id === child.id}
              trailing={<ChildAvatar childId={id} size={36} />}
              onPress={() => {
                selectChild(id);
                setIsOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
});
