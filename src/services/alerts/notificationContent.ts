import type { Announcement } from '@/domain/alerts/announcements';
import { getAffectedPlaceNames, isPlaced } from '@/domain/events/matching';
import { getPublisher } from '@/domain/events/sourcePolicies';
import type { UserArea } from '@/domain/places/userArea';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';
import type { Translator } from '@/i18n/translator';

import type { AppNotification } from './alertServices';

/** Holds a whole VMA several times over, and stays under the systems' payload limits. */
const MAX_BODY_LENGTH = 2000;

export function buildEventNotification(
  { event, type }: Announcement,
  area: UserArea,
  translator: Translator,
): AppNotification {
  const { t } = translator;
  const { headline, body, areaLabel } = getDisplayText(event, translator);
  const placeNames = getAffectedPlaceNames(event, area);
  const isAreaUncertain = placeNames.length === 0 && event.uncertainAreas.length > 0;
  const places = placeNames.join(', ') || areaLabel;
  const title = t(`alerts.titles.${type}`, {
    label: getEventLabel({ ...event, isTest: false }, translator),
    places,
  });
  const text = `${headline}\n${body}`;
  const excerpt = text.length > MAX_BODY_LENGTH ? `${text.slice(0, MAX_BODY_LENGTH)}…` : text;
  const credit = t('events.sourceCredit', { publisher: getPublisher(event.source).name });
  const isEnding = type === 'ended' || type === 'partlyEnded';
  const loudChannel = event.kind === 'vma' ? 'vma' : 'weather';

  return {
    id: event.id,
    channel:
      isEnding || event.isTest || (isAreaUncertain && isPlaced(event) && area.localCodes.length > 0)
        ? 'quiet'
        : loudChannel,
    title: event.isTest ? `${t('events.marks.test')}: ${title}` : title,
    // Instructions that no longer apply are not repeated.
    body: `${isEnding ? headline : excerpt}\n${credit}`,
    path: `/event/${encodeURIComponent(event.id)}`,
  };
}
