import { useTranslation } from 'react-i18next';

import type { DiscardPrompt } from '@/app/hooks/useDiscardPrompt';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ prompt }: { prompt: DiscardPrompt }) {
  const { t } = useTranslation();
  if (!prompt.isOpen) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={prompt.onConfirm}
      onCancel={prompt.onCancel}
    />
  );
}
