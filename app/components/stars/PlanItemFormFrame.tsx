import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { DiscardSheet } from '@/app/components/ui/DiscardSheet';
import { Header } from '@/app/components/ui/Header';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useDeleteRecord } from '@/app/hooks/useRecordMutations';

const MESSAGE_GROUPS = { starTask: 'task', reward: 'reward' } as const;

interface PlanItemFormFrameProps extends PropsWithChildren {
  entity: keyof typeof MESSAGE_GROUPS;
  /** The stored record. Undefined for a new one, and after it was deleted. */
  item: { id: string; title: string } | undefined;
  /** Shown only for a new record. */
  suggestions: ReactNode;
  isDirty: boolean;
  isSaved: boolean;
  onSubmit: () => void;
}

/** What the task form and the reward form share: saving, deleting and the discard prompt. */
export function PlanItemFormFrame(props: PlanItemFormFrameProps) {
  const { entity, item, suggestions, isDirty, isSaved, onSubmit, children } = props;
  const { t } = useTranslation();
  const { requirePro } = useEntitlement();
  const deleteItem = useDeleteRecord(entity);
  const discardPrompt = useDiscardPrompt(isDirty, isSaved || deleteItem.isSuccess);
  const [wasStored] = useState(item !== undefined);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const group = MESSAGE_GROUPS[entity];

  const deleteButton = item && (
    <IconButton
      icon="trash-can-outline"
      label={t(`stars.${group}.delete`)}
      onPress={() => requirePro(() => setIsConfirmingDeletion(true))}
    />
  );

  return (
    <Screen
      header={
        <Header title={t(`stars.${group}.${wasStored ? 'edit' : 'new'}`)} trailing={deleteButton} />
      }
      footer={<Button label={t('common.save')} onPress={() => requirePro(onSubmit)} />}
    >
      {wasStored && !item && deleteItem.isIdle && (
        <Banner icon="sync-alert" message={t('stars.deletion.onOtherDevice')} />
      )}
      {!wasStored && suggestions}
      {children}
      {item && isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t('stars.deletion.title', { title: item.title })}
          message={t('stars.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsConfirmingDeletion(false);
            deleteItem.mutate(item.id);
          }}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardSheet prompt={discardPrompt} />
    </Screen>
  );
}
