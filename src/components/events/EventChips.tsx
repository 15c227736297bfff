import { isNationwide, selectCoveredPlaces } from '@/domain/events/matching';
import type { FeedItem } from '@/domain/events/ranking';
import { getPlaceName } from '@/domain/places/userArea';
import type { Language } from '@/domain/text/language';
import { useTranslator } from '@/hooks/useTranslator';
import { getEndedLabel } from '@/i18n/eventText';
import type { Translator } from '@/i18n/translator';
import type { Tone } from '@/theme/colors';

import { SeverityShape } from './SeverityShape';
import { Chip } from '../ui/Chip';

interface EventMark {
  label: string;
  tone: Tone;
  isSolid?: boolean;
}

/** A test or an ended event must not look like present danger. */
export function getEventTone({ event, isEnded }: FeedItem): Tone {
  return event.isTest || isEnded ? 'neutral' : event.severity;
}

/** The marks that change how the text must be understood. */
export function getStatusMarks(item: FeedItem, translator: Translator): EventMark[] {
  const { event, isEnded, hasStarted } = item;
  const { t } = translator;
  const isUnlistedVma = event.kind === 'vma' && event.missingSince !== null;
  const labels = [
    event.isTest && t('events.marks.test'),
    isEnded && getEndedLabel(event, translator),
    !isEnded && isUnlistedVma && t('events.marks.noLongerListed'),
    !isEnded && event.isFerryCancelled && t('events.marks.ferryCancelled'),
    !isEnded && !hasStarted && t('events.marks.notStarted'),
  ].filter((label) => label !== false);
  return labels.map((label) => ({ label, tone: 'neutral', isSolid: true }));
}

export function getContextMarks(
  item: FeedItem,
  textLanguage: Language,
  { t, language }: Translator,
): EventMark[] {
  const { event } = item;
  // The area of a nationwide event already reads "All of Sweden".
  const placeLabels = isNationwide(event)
    ? []
    : [
        ...(item.isLocal ? [t('events.marks.nearYou')] : []),
        ...selectCoveredPlaces(event, item.followedPlaces).map(getPlaceName),
      ];
  const isAreaUncertain =
    item.isAreaUncertain ||
    item.followedPlaces.some((place) => event.uncertainAreas.includes(place.municipalityCode));
  const noteLabels = [
    ...(isAreaUncertain ? [t('events.marks.areaUncertain')] : []),
    ...(event.status === 'updated' && !item.isEnded ? [t('events.marks.updated')] : []),
    ...(textLanguage !== language ? [t('events.marks.inSwedish')] : []),
  ];
  return [
    ...[...new Set(placeLabels)].map((label): EventMark => ({ label, tone: 'info' })),
    ...noteLabels.map((label): EventMark => ({ label, tone: 'neutral' })),
  ];
}

export function MarkChips({ marks }: { marks: readonly EventMark[] }) {
  return marks.map((mark, index) => <Chip key={index} {...mark} />);
}

export function SeverityChip({ item }: { item: FeedItem }) {
  const { t } = useTranslator();
  const { severity } = item.event;
  const tone = getEventTone(item);
  return (
    <Chip
      label={t(`events.severities.${severity}`)}
      tone={tone}
      isSolid={tone === 'extreme'}
      renderIcon={(color) => <SeverityShape severity={severity} size={14} color={color} />}
    />
  );
}
