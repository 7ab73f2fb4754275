import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { cancelLabel = t('common.cancel'), onCancel } = props;
  return (
    <Sheet
      title={props.title}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Text tone="secondary">{props.message}</Text>
    </Sheet>
  );
}
