import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDialString } from '@/domain/text/phoneUrl';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting, useUserData } from '@/hooks/useUserData';
import { logError } from '@/services/diagnostics/errorLog';

import { Checkbox } from '../form/Checkbox';
import { FieldError } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

function OkMessageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslator();
  const { composeTextMessage } = useServices();
  const contacts = useUserData((state) => state.prepare.contacts);
  const [savedIds, saveIds] = useSetting('okRecipientIds');
  const [chosenIds, setChosenIds] = useState(() =>
    contacts.length === 1 ? contacts.map(({ id }) => id) : savedIds,
  );
  const [problem, setProblem] = useState<'noRecipient' | 'failed' | null>(null);
  const recipients = contacts.filter(({ id }) => chosenIds.includes(id));
  const text = t('prepare.okMessage.text');

  function toggleRecipient(contactId: string) {
    const otherIds = chosenIds.filter((id) => id !== contactId);
    setChosenIds(chosenIds.includes(contactId) ? otherIds : [...otherIds, contactId]);
    setProblem(null);
  }

  // The sheet stays open meanwhile, since iOS cannot present the composer from a closing modal.
  async function openMessage() {
    if (recipients.length === 0) return setProblem('noRecipient');
    saveIds(recipients.map(({ id }) => id));
    try {
      await composeTextMessage(
        recipients.map(({ phoneNumber }) => toDialString(phoneNumber)),
        text,
      );
      onClose();
    } catch (error) {
      logError('Compose text message', error);
      setProblem('failed');
    }
  }

  const footer = (
    <>
      {problem && <FieldError text={t(`prepare.okMessage.${problem}`)} />}
      <Button icon="chatbubble" label={t('prepare.okMessage.open')} onPress={openMessage} />
    </>
  );
  return (
    <Sheet title={t('prepare.okMessage.title')} footer={footer} onClose={onClose}>
      <Card tone="info">
        <Typography variant="lead">{text}</Typography>
      </Card>
      <View>
        <Typography variant="label" role="heading">
          {t('prepare.okMessage.recipients')}
        </Typography>
        {contacts.map(({ id, name, phoneNumber }) => (
          <View key={id} style={styles.recipient}>
            <Checkbox
              label={`${name}, ${phoneNumber}`}
              isChecked={chosenIds.includes(id)}
              onToggle={() => toggleRecipient(id)}
            >
              <Typography variant="label">{name}</Typography>
              <Typography variant="caption" isMuted>
                {phoneNumber}
              </Typography>
            </Checkbox>
          </View>
        ))}
      </View>
      <Typography variant="caption" isMuted>
        {t('prepare.okMessage.note')}
      </Typography>
    </Sheet>
  );
}

export function OkMessageButton({ appearance }: { appearance: 'filled' | 'outlined' }) {
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        appearance={appearance}
        icon="chatbubble-ellipses"
        label={t('prepare.okMessage.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OkMessageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  recipient: { flexDirection: 'row' },
});
