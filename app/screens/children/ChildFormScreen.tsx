import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '@/app/components/children/ChildAvatar';
import { BedtimeField, BirthDateField, NameField } from '@/app/components/children/ChildFields';
import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { createResolver } from '@/app/components/ui/createResolver';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useShowToast } from '@/app/context/ToastContext';
import {
  createChild,
  createChildFormSchema,
  editChild,
  EMPTY_CHILD_FORM,
} from '@/app/domain/children';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useNow } from '@/app/hooks/useNow';
import { useDeleteRecord, useSaveRecord } from '@/app/hooks/useRecordMutations';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const { childId } = route.params;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { allChildren, selectChild } = useSelectedChild();
  const child = allChildren.find(({ id }) => id === childId);
  const isDeleted = childId !== undefined && !child;
  const saveChild = useSaveRecord('child');
  const deleteChild = useDeleteRecord('child');
  const [newChildId] = useState(randomUUID);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(createChildFormSchema(useNow(), child?.birthDate)),
    defaultValues: EMPTY_CHILD_FORM,
    // A field that the parent has not touched follows changes from other devices.
    values: child && {
      name: child.name,
      birthDate: child.birthDate,
      targetBedtime: child.targetBedtime,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = formState;
  const discardPrompt = useDiscardPrompt(isDirty, saveChild.isSuccess || isDeleted);
  const endsBedtimePlan = Boolean(child?.planGoalBedtime && dirtyFields.targetBedtime);

  const isDeletedElsewhere = isDeleted && deleteChild.isIdle;
  useEffect(() => {
    if (isDeletedElsewhere) showToast({ message: t('errors.child_not_found'), tone: 'error' });
  }, [isDeletedElsewhere, showToast, t]);

  const submitForm = handleSubmit((values) => {
    if (child) {
      saveChild.mutate(editChild(child, values));
    } else {
      const newChild = createChild(newChildId, values, new Date());
      saveChild.mutate(newChild, { onSuccess: () => selectChild(newChildId) });
    }
  });

  const confirmDelete = (id: string) => {
    setIsConfirmingDelete(false);
    deleteChild.mutate(id);
  };

  return (
    <Screen
      header={
        <Header dismissal="close" title={t(childId ? 'children.editTitle' : 'children.add')} />
      }
      footer={
        <Button label={t('common.save')} isLoading={saveChild.isPending} onPress={submitForm} />
      }
    >
      <View className="items-center py-2">
        <ChildAvatar childId={childId ?? newChildId} size={88} />
      </View>
      <Card className="px-3">
        <NameField control={control} />
        <BirthDateField control={control} />
        <BedtimeField control={control} />
      </Card>
      {endsBedtimePlan && (
        <Banner
          icon="information"
          title={t('children.planEnds.title')}
          message={t('children.planEnds.message')}
        />
      )}
      {child && (
        <Card className="p-0">
          <Button
            variant="plainDanger"
            icon="trash-can-outline"
            label={t('children.delete.button')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Card>
      )}
      {child && isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title={t('children.delete.title', { name: child.name })}
          message={t('children.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDelete(child.id)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
