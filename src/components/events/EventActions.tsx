import { StyleSheet } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { useSpeech } from '@/hooks/events/useSpeech';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { buildShareText, buildSpeech } from '@/i18n/eventExport';

import { Button } from '../ui/Button';
import { WrappingRow } from '../ui/Chip';

export function EventActions({ item }: { item: FeedItem }) {
  const translator = useTranslator();
  const { t } = translator;
  const { shareText } = useServices();
  const { isSpeaking, toggleSpeech } = useSpeech();
  return (
    <WrappingRow>
      <Button
        appearance="outlined"
        icon={isSpeaking ? 'stop' : 'volume-high'}
        label={t(isSpeaking ? 'events.detail.stopReading' : 'events.detail.readAloud')}
        onPress={() => toggleSpeech(buildSpeech(item, translator))}
        style={styles.button}
      />
      <Button
        icon="share-outline"
        label={t('events.detail.share')}
        onPress={() => shareText(buildShareText(item, translator))}
        style={styles.button}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
