import { useTranslator } from '@/hooks/useTranslator';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): unknown;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslator();
  const buttons = (
    <>
      <Button label={confirmLabel} appearance="destructive" onPress={onConfirm} />
      <Button label={t('common.cancel')} appearance="outlined" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={buttons}>
      <Typography>{message}</Typography>
    </Sheet>
  );
}
