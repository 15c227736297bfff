import type { Event, EventKind, WeatherLevel } from '@/domain/events/event';
import type { FeedItem } from '@/domain/events/ranking';
import { SOURCE_POLICIES } from '@/domain/events/sourcePolicies';
import { getEventText, type LocalizedEventText } from '@/domain/events/translations';
import { parseVmaMessage } from '@/domain/events/vmaMessage';
import {
  compactAreaCodes,
  COUNTRY_CODE,
  findCounty,
  getMunicipalityName,
} from '@/domain/places/municipalities';
import { joinSentences } from '@/domain/text/normalization';

import { formatDayAndTime, formatUpcomingTime } from './timeFormat';
import type { Translator } from './translator';

const MAX_AREA_NAMES_IN_LABEL = 3;
/** "22 augusti 11.48, " */
const POLICE_TIME_PREFIX_PATTERN = /^\d{1,2} [a-z]+ \d{1,2}[.:]\d{2}, ?/i;

export function getKindLabel(
  kind: EventKind,
  level: WeatherLevel | null | undefined,
  { t }: Translator,
): string {
  return level ? t(`events.weatherLevels.${level}`) : t(`events.kinds.${kind}`);
}

/** "VMA", "VMA (test)", "Weather warning – orange" */
export function getEventLabel(event: Event, translator: Translator): string {
  const kind = getKindLabel(event.kind, event.weather?.level, translator);
  return event.isTest ? translator.t('events.testLabel', { kind }) : kind;
}

export function getEndedLabel(event: Event, { t }: Translator): string {
  const isWarning = event.kind === 'vma' || event.kind === 'weatherWarning';
  return t(isWarning ? 'events.marks.noLongerInForce' : 'events.marks.ended');
}

export function describeAreas(
  municipalityCodes: readonly string[],
  { t }: Translator,
  maxNameCount = Infinity,
): string {
  const codes = compactAreaCodes(municipalityCodes);
  if (codes.length === 0) return t('events.area.unknown');
  if (codes[0] === COUNTRY_CODE) return t('events.area.nationwide');
  const names = codes
    .slice(0, maxNameCount)
    .map((code) => findCounty(code)?.name ?? getMunicipalityName(code))
    .join(', ');
  const remainder = codes.length - maxNameCount;
  return remainder > 0 ? t('events.area.andMore', { names, remainder }) : names;
}

/** The source's text, with the app's own words only where the source gave none. */
export function getDisplayText(event: Event, translator: Translator): LocalizedEventText {
  const { t } = translator;
  const { headline, body, summary, areaLabel, language } = getEventText(event, translator.language);
  const isVma = event.kind === 'vma';
  const hasText = headline !== '' || body !== '';
  const displayBody = isVma && !hasText ? t('events.unreadableVma') : body;
  return {
    headline: headline || (isVma ? t('events.vmaName') : getEventLabel(event, translator)),
    body: displayBody,
    summary: summary || (displayBody.split('\n\n', 1)[0] ?? ''),
    areaLabel: areaLabel || describeAreas(event.areas, translator, MAX_AREA_NAMES_IN_LABEL),
    language: hasText ? language : translator.language,
  };
}

/** The text for a row or the banner, which lead with what matters and show the time themselves. */
export function getShortText(event: Event, translator: Translator): LocalizedEventText {
  const text = getDisplayText(event, translator);
  if (event.kind === 'policeEvent') {
    return { ...text, headline: text.headline.replace(POLICE_TIME_PREFIX_PATTERN, '') };
  }
  if (event.kind === 'roadCondition') return { ...text, summary: text.body.replace(/\n/g, ' · ') };
  if (event.kind !== 'vma') return text;
  const { instructions, otherSentences } = parseVmaMessage({ headline: '', body: text.body });
  return { ...text, summary: (instructions.length > 0 ? instructions : otherSentences).join(' ') };
}

/** A VMA leads with the issuer's instruction or else its opening, other events with the headline. */
export function getLeadingText(event: Event, translator: Translator) {
  const { headline, body, summary, language } = getShortText(event, translator);
  if (event.kind !== 'vma') return { lead: headline, remainder: summary, language };
  const { instructions, otherSentences } = parseVmaMessage({ headline, body });
  const [lead = headline, ...rest] = [instructions.join(' '), ...otherSentences].filter(Boolean);
  return { lead, remainder: joinSentences(rest), language };
}

/** For a user whom a VMA only may concern, this says so and quotes the issuer. */
export function describeItemArea(item: FeedItem, translator: Translator): string {
  const { t } = translator;
  const area = getDisplayText(item.event, translator).areaLabel;
  if (!item.isAreaUncertain) return area;
  return t(item.event.areaLabel ? 'events.area.uncertain' : 'events.area.uncertainUnstated', {
    area,
  });
}

function formatPeriod(start: string | null, end: string | null, { t }: Translator): string {
  if (!start)
    return end ? t('events.period.until', { end }) : t('events.period.untilFurtherNotice');
  return end
    ? t('events.period.fromUntil', { start, end })
    : t('events.period.fromUntilFurtherNotice', { start });
}

/** When the event applies, or null for kinds that have no period. */
export function describePeriod(event: Event, now: number, translator: Translator): string | null {
  if (SOURCE_POLICIES[event.source].period === 'none') return null;
  const { startsAt, expiresAt } = event;
  const { language } = translator;
  const isUpcoming = startsAt !== null && Date.parse(startsAt) > now;
  return formatPeriod(
    isUpcoming ? formatUpcomingTime(startsAt, now, language) : null,
    expiresAt && formatUpcomingTime(expiresAt, now, language),
    translator,
  );
}

/** The whole period in words that stay true, for text that may be read days later. */
export function describeFullPeriod({ startsAt, expiresAt }: Event, translator: Translator): string {
  const { language } = translator;
  return formatPeriod(
    startsAt && formatDayAndTime(startsAt, language),
    expiresAt && formatDayAndTime(expiresAt, language),
    translator,
  );
}
