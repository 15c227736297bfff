import { StyleSheet } from 'react-native';

import type { FeedItem } from '@/domain/events/ranking';
import { getPublisher } from '@/domain/events/sourcePolicies';
import { useClockValue } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describeItemArea, describePeriod, getDisplayText, getEventLabel } from '@/i18n/eventText';
import { formatTime } from '@/i18n/timeFormat';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { EventBody } from './EventBody';
import {
  getContextMarks,
  getEventTone,
  getStatusMarks,
  MarkChips,
  SeverityChip,
} from './EventChips';
import { getEventIcon } from './eventIcons';
import { VmaChanges } from './VmaChanges';
import { getEnglishHelp, VmaEnglishHelp } from './VmaEnglishHelp';
import { ScreenTitle } from '../layout/ScreenTitle';
import { SourceErrors } from '../status/SourceErrors';
import { Card } from '../ui/Card';
import { WrappingRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

/** The top of Event detail: what kind of event it is, and the issuer's own words. */
export function EventMessage({ item }: { item: FeedItem }) {
  const { event, isEnded } = item;
  const translator = useTranslator();
  const { t } = translator;
  const toneColor = useColors().tones[getEventTone(item)].text;
  const { headline, body, language } = getDisplayText(event, translator);
  const time = useClockValue((now) => formatTime(event.updatedAt, now, translator.language));
  const period = useClockValue((now) => (isEnded ? null : describePeriod(event, now, translator)));
  // The portal's English is a separate text that may say less than the Swedish.
  const showsOriginal = language === 'en' && event.english !== null && !event.weather;
  const englishHelp = !isEnded && getEnglishHelp(event, translator);
  const originParts = [
    event.sender && `${t('events.detail.issuer')}: ${event.sender}`,
    t('events.sourceCredit', { publisher: getPublisher(event.source).name }),
    `${t(event.updatedAt === event.issuedAt ? 'events.detail.issued' : 'events.detail.updated')} ${time}`,
  ];

  return (
    <>
      <Card tone={getEventTone(item)}>
        <WrappingRow>
          <Icon name={getEventIcon(event)} color={toneColor} />
          <Typography variant="subheading" color={toneColor} style={styles.label}>
            {getEventLabel(event, translator)}
          </Typography>
          <MarkChips marks={getStatusMarks(item, translator)} />
        </WrappingRow>
        <ScreenTitle variant="heading" language={language} selectable>
          {headline}
        </ScreenTitle>
        <Typography>
          {[describeItemArea(item, translator), period].filter(Boolean).join('\n')}
        </Typography>
        <WrappingRow>
          <SeverityChip item={item} />
          <MarkChips marks={getContextMarks(item, language, translator)} />
        </WrappingRow>
      </Card>
      <SourceErrors sourceIds={[event.source]} />
      {englishHelp && <VmaEnglishHelp help={englishHelp} isSelectable />}
      {!isEnded && <VmaChanges event={event} />}
      {event.isTest && <Notice text={t('events.detail.testNotice')} />}
      {!isEnded && event.kind === 'vma' && event.missingSince && (
        <Notice text={t('events.detail.unlistedVmaNotice')} />
      )}
      {isEnded && event.kind === 'vma' && !event.isTest && (
        <Notice text={t('events.detail.endedVmaNotice')} />
      )}
      <Card style={styles.body}>
        {body !== '' && <EventBody body={body} language={language} kind={event.kind} />}
        <Typography variant="caption" isMuted>
          {originParts.filter(Boolean).join(' · ')}
        </Typography>
      </Card>
      {showsOriginal && (
        <Card>
          <Typography variant="captionStrong" role="heading" isMuted>
            {t('events.detail.swedishOriginal')}
          </Typography>
          <Typography language="sv" selectable>
            {`${event.headline}\n\n${event.body}`.trim()}
          </Typography>
        </Card>
      )}
      {event.kind === 'policeEvent' && <Notice text={t('events.detail.policeExcerpt')} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  body: { gap: SPACE.md },
});
