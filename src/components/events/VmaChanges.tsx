import { StyleSheet, View } from 'react-native';

import type { Event } from '@/domain/events/event';
import { compareWordings } from '@/domain/events/vmaMessage';
import type { Language } from '@/domain/text/language';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describeAreas } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';

import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

interface ChangeProps {
  label: string;
  text: string;
  language: Language;
  isRemoved?: boolean;
}

function Change({ label, text, language, isRemoved }: ChangeProps) {
  if (!text) return null;
  return (
    <View>
      <Typography variant="captionStrong">{label}</Typography>
      <Typography
        variant={isRemoved ? 'body' : 'subheading'}
        language={language}
        style={isRemoved && styles.removed}
        selectable
      >
        {text}
      </Typography>
    </View>
  );
}

/** What differs from the previous version of a VMA that this phone saw. */
export function VmaChanges({ event }: { event: Event }) {
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();
  const previous = event.previousVersion;
  if (!previous) return null;

  const englishChanges =
    translator.language === 'en' &&
    previous.english &&
    event.english &&
    compareWordings(previous.english, event.english);
  const { addedSentences, removedSentences } = englishChanges || compareWordings(previous, event);
  const language = englishChanges ? 'en' : 'sv';
  const area = event.areaLabel || describeAreas(event.areas, translator);
  const previousArea = previous.areaLabel || describeAreas(previous.areas, translator);
  const time = formatTime(previous.replacedAt, now, translator.language);

  return (
    <Card tone="moderate">
      <Typography variant="subheading" role="heading">
        {t('events.changes.title', { time })}
      </Typography>
      <Change
        label={t('events.changes.added')}
        text={addedSentences.join(' ')}
        language={language}
      />
      <Change
        label={t('events.changes.removed')}
        text={removedSentences.join(' ')}
        language={language}
        isRemoved
      />
      {area !== previousArea && (
        <>
          <Change label={t('events.changes.newArea')} text={area} language="sv" />
          <Change
            label={t('events.changes.earlierArea')}
            text={previousArea}
            language="sv"
            isRemoved
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
});
