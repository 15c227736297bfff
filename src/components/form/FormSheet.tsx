import { type ReactNode, useState } from 'react';

import { useTranslator } from '@/hooks/useTranslator';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onSubmit(): unknown;
  onClose(): void;
  children: ReactNode;
}

/**
 * A sheet with a Save button that asks before discarding changes. The question replaces the
 * content, since iOS does not reliably stack modals, so the caller must own the form's state.
 */
export function FormSheet({ title, isDirty, onSubmit, onClose, children }: FormSheetProps) {
  const { t } = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    const resumeEditing = () => setIsConfirming(false);
    return (
      <Sheet title={t('common.discard.title')} onClose={resumeEditing}>
        <Typography>{t('common.discard.message')}</Typography>
        <Button label={t('common.discard.cancel')} onPress={resumeEditing} />
        <Button
          label={t('common.discard.confirm')}
          appearance="destructiveText"
          onPress={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      footer={<Button label={t('common.save')} onPress={onSubmit} />}
    >
      {children}
    </Sheet>
  );
}
