import { useForm } from 'react-hook-form';

import type { Contact } from '@/domain/prepare/plan';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { removeContact, restoreContact, saveContact } from '@/redux/slices/prepareSlice';

import { createContactSchema } from './formSchemas';
import { ControlledTextField } from '../form/ControlledTextField';
import { FormSheet } from '../form/FormSheet';
import { createSchemaResolver } from '../form/schemaResolver';
import { Button } from '../ui/Button';
import { showToast } from '../ui/toasts';

/** Adds a contact, or edits it when `contactId` is saved already. */
export function ContactForm({ contactId, onClose }: { contactId: string; onClose(): void }) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const contacts = useUserData((state) => state.prepare.contacts);
  const index = contacts.findIndex(({ id }) => id === contactId);
  const savedContact = contacts[index];

  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(createContactSchema(t)),
    defaultValues: { name: savedContact?.name ?? '', phoneNumber: savedContact?.phoneNumber ?? '' },
  });

  const submitContact = handleSubmit((values) => {
    dispatch(saveContact({ id: contactId, ...values }));
    onClose();
  });

  function deleteContact(contact: Contact) {
    dispatch(removeContact(contactId));
    onClose();
    showToast({
      text: t('prepare.item.removed', { title: contact.name }),
      onUndo: () => dispatch(restoreContact({ contact, index })),
    });
  }

  return (
    <FormSheet
      title={t(savedContact ? 'prepare.contacts.edit' : 'prepare.contacts.add')}
      isDirty={formState.isDirty}
      onSubmit={submitContact}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('prepare.item.name')}
        autoCapitalize="words"
        autoFocus={!savedContact}
      />
      <ControlledTextField
        control={control}
        name="phoneNumber"
        label={t('prepare.contacts.phoneNumber')}
        inputMode="tel"
      />
      {savedContact && (
        <Button
          appearance="destructiveText"
          label={t('prepare.contacts.remove')}
          onPress={() => deleteContact(savedContact)}
        />
      )}
    </FormSheet>
  );
}
