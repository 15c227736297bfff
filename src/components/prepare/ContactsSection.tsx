import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTACTS } from '@/domain/prepare/limits';
import type { Contact } from '@/domain/prepare/plan';
import { toPhoneUrl } from '@/domain/text/phoneUrl';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { createContactId } from '@/redux/slices/prepareSlice';

import { ContactForm } from './ContactForm';
import { OkMessageButton } from './OkMessageButton';
import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';

export function ContactCallRow({ contact: { name, phoneNumber } }: { contact: Contact }) {
  const { t } = useTranslator();
  const { openUrl } = useServices();
  return (
    <ListRow
      icon="call"
      title={name}
      subtitle={t('common.callNumber', { number: phoneNumber })}
      accessory={false}
      onPress={() => openUrl(toPhoneUrl(phoneNumber))}
    />
  );
}

export function ContactsSection() {
  const { t } = useTranslator();
  const contacts = useUserData((state) => state.prepare.contacts);
  const [editedId, setEditedId] = useState<string | null>(null);

  return (
    <Section title={t('prepare.contacts.title')}>
      {contacts.length === 0 ? (
        <MessageCard icon="people-outline" text={t('prepare.contacts.empty')} />
      ) : (
        <RowCard>
          {contacts.map((contact) => (
            <View key={contact.id} style={styles.row}>
              <View style={styles.contact}>
                <ContactCallRow contact={contact} />
              </View>
              <IconButton
                icon="create-outline"
                label={t('prepare.item.editOf', { title: contact.name })}
                onPress={() => setEditedId(contact.id)}
              />
            </View>
          ))}
        </RowCard>
      )}
      {contacts.length > 0 && <OkMessageButton appearance="outlined" />}
      {contacts.length < MAX_CONTACTS ? (
        <Button
          appearance="outlined"
          icon="add"
          label={t('prepare.contacts.add')}
          onPress={() => setEditedId(createContactId())}
        />
      ) : (
        <Notice text={t('prepare.contacts.limitReached', { limit: MAX_CONTACTS })} />
      )}
      {editedId !== null && <ContactForm contactId={editedId} onClose={() => setEditedId(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  contact: { flex: 1 },
});
