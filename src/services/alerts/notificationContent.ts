import type { NotificationContext } from '@/domain/alerts/notificationPlan';
import type { NotificationRecord, Reach } from '@/domain/alerts/notificationRecord';
import { isWarningInForce } from '@/domain/alerts/relatedWarnings';
import type { Event } from '@/domain/events/event';
import { getPublisher } from '@/domain/events/sourcePolicies';
import { expandAreaCodes, getMunicipalityName } from '@/domain/places/municipalities';
import { getPlaceName, type UserArea } from '@/domain/places/userArea';
import { truncateText } from '@/domain/text/normalization';
import {
  describeAreas,
  describeFullPeriod,
  getDisplayText,
  getKindLabel,
  getLeadingText,
} from '@/i18n/eventText';
import type { Translator } from '@/i18n/translator';

/** Holds a whole VMA, and stays under the systems' payload limits. */
const MAX_LINE_LENGTH = 1000;

interface NotificationText {
  title: string;
  lines: (string | null | false)[];
}

/** The user's own names for the covered places. A label replaces its municipality's name. */
function namePlaces(reaches: readonly Reach[], { followedPlaces }: UserArea): string {
  const names = reaches
    .filter(({ relation }) => relation === 'covered')
    .map(({ code }) => {
      const place = followedPlaces.find(({ municipalityCode }) => municipalityCode === code);
      return place ? getPlaceName(place) : getMunicipalityName(code);
    });
  return [...new Set(names)].join(', ');
}

function describeActiveEvent(
  event: Event,
  record: NotificationRecord,
  { area }: NotificationContext,
  translator: Translator,
): NotificationText {
  const { t } = translator;
  const { headline, summary, areaLabel } = getDisplayText(event, translator);
  const kind = getKindLabel(record.kind, record.level, translator);
  const isUncertain = record.reaches.every(({ relation }) => relation === 'uncertain');
  const title = t(record.isUpdate ? 'alerts.titles.updated' : 'alerts.titles.issued', {
    label: isUncertain ? t('alerts.titles.uncertainLabel', { kind }) : kind,
    places: namePlaces(record.reaches, area) || areaLabel,
  });
  if (event.weather) {
    return {
      title,
      lines: [`${headline} · ${areaLabel}`, describeFullPeriod(event, translator), summary],
    };
  }
  const { lead, remainder } = getLeadingText(event, translator);
  return { title, lines: [lead, remainder].map((line) => truncateText(line, MAX_LINE_LENGTH)) };
}

/** Names the level and places that the user was told of, whatever the event has become since. */
function describeEnding(
  event: Event,
  record: NotificationRecord,
  { area, events, now }: NotificationContext,
  translator: Translator,
): NotificationText {
  const { t } = translator;
  const isStillWarned = ({ code }: Reach) => isWarningInForce(events[event.source], code, now);
  const warnedPlaces = namePlaces(record.reaches.filter(isStillWarned), area);
  const clearPlaces = namePlaces(
    record.reaches.filter((reach) => !isStillWarned(reach)),
    area,
  );
  // A VMA's headline names its place, which may be another one by now.
  const headline =
    (event.weather !== null || record.state === 'ended') &&
    getDisplayText(event, translator).headline;

  if (warnedPlaces && !clearPlaces) {
    return { title: t('alerts.titles.partlyEnded', { places: warnedPlaces }), lines: [headline] };
  }
  const title = t(record.state === 'ended' ? 'alerts.titles.ended' : 'alerts.titles.movedAway', {
    label: getKindLabel(record.kind, record.state === 'ended' ? record.level : null, translator),
    places:
      clearPlaces ||
      record.areaLabel ||
      describeAreas(expandAreaCodes(record.areaCodes), translator),
  });
  return {
    title,
    lines: [headline, warnedPlaces && t('alerts.stillWarned', { places: warnedPlaces })],
  };
}

export function buildNotificationContent(
  event: Event,
  record: NotificationRecord,
  context: NotificationContext,
  translator: Translator,
): { title: string; body: string } {
  const { t } = translator;
  const describeEvent = record.state === 'active' ? describeActiveEvent : describeEnding;
  const { title, lines } = describeEvent(event, record, context, translator);
  const credit = t('events.sourceCredit', { publisher: getPublisher(event.source).name });
  return {
    title: record.isTest ? `${t('events.marks.test')}: ${title}` : title,
    body: [...lines, credit].filter(Boolean).join('\n'),
  };
}
