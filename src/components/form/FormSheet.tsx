import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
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
  const navigation = useNavigation();
  const [closeRequest, setCloseRequest] = useState<{ action?: NavigationAction } | null>(null);
  // A deep link to a tab removes the screen that holds the form.
  usePreventRemove(isDirty, ({ data }) => setCloseRequest(data));

  if (closeRequest) {
    const resumeEditing = () => setCloseRequest(null);
    const discardChanges = () => {
      onClose();
      if (closeRequest.action) navigation.dispatch(closeRequest.action);
    };
    return (
      <Sheet title={t('common.discard.title')} onClose={resumeEditing}>
        <Typography>{t('common.discard.message')}</Typography>
        <Button label={t('common.discard.cancel')} onPress={resumeEditing} />
        <Button
          label={t('common.discard.confirm')}
          appearance="destructiveText"
          onPress={discardChanges}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setCloseRequest({}) : onClose}
      footer={<Button label={t('common.save')} onPress={onSubmit} />}
    >
      {children}
    </Sheet>
  );
}
