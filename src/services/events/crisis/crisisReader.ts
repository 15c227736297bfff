import hashText from '@emotion/hash';

import type { EventLink, IncomingEvent } from '@/domain/events/event';
import { createIncomingEvent } from '@/domain/events/incomingEvent';
import { isNationwide } from '@/domain/events/matching';
import { PUBLISHERS } from '@/domain/events/publishers';
import { isAllClearText } from '@/domain/events/vmaArticles';
import type { MunicipalityLocator } from '@/domain/places/locator';
import { collapseWhitespace, truncateText } from '@/domain/text/normalization';
import { parseWebUrl } from '@/domain/text/webUrl';

import { toPlainText } from '../plainText';
import { findBodyLinks } from './bodyLinks';
import { readLocalEntries, readNewsAreas, readVmaAreas } from './crisisAreas';
import { type CrisisItem, crisisItemSchema } from './crisisSchemas';

const PORTAL_ORIGIN = PUBLISHERS.crisis.homepageUrl;
const DERIVED_HEADLINE_LENGTH = 80;
const MAX_LINK_TEXT_LENGTH = 300;

export function hasAreaShapes(rawItem: unknown): boolean {
  const entries = readLocalEntries(crisisItemSchema.parse(rawItem).area);
  return entries.some(({ shapes }) => shapes.length > 0);
}

/** Never throws: whatever the portal lists as a VMA is one, even without id, text or area. */
export function readVmaItem(
  rawItem: unknown,
  locator: MunicipalityLocator | null = null,
): IncomingEvent {
  const item = crisisItemSchema.parse(rawItem);
  const content = { ...readContent(item), ...readVmaAreas(item.area, locator) };
  const id = item.identifier ?? hashText(`${content.headline}${content.body}${content.areaLabel}`);
  return createIncomingEvent({
    ...content,
    id: `vma-${id}`,
    source: 'vma',
    kind: 'vma',
    severity: 'extreme',
  });
}

export function readNewsItem(rawItem: unknown): IncomingEvent {
  const item = crisisItemSchema.parse(rawItem);
  const content = readContent(item);
  const headline = content.headline || truncateText(content.body, DERIVED_HEADLINE_LENGTH);
  if (!item.identifier || !headline) {
    throw new Error(`News item lacks an identifier or text: identifier=${item.identifier}`);
  }
  const areaFields = readNewsAreas(item.area);
  return createIncomingEvent({
    ...content,
    ...areaFields,
    isRoutine: isNationwide(areaFields) || isAllClearText(`${headline}\n${content.summary}`),
    id: `news-${item.identifier}`,
    source: 'news',
    kind: 'news',
    severity: 'info',
    headline,
  });
}

function readContent(item: CrisisItem) {
  return {
    headline: collapseWhitespace(toPlainText(item.headline)),
    body: readBody(item),
    summary: toPlainText(item.preamble) || toPlainText(item.pushmessage),
    sender: item.sendername,
    isTest: item.istest,
    issuedAt: item.published,
    updatedAt: item.updated,
    url: parseWebUrl(item.web, PORTAL_ORIGIN) ?? `${PORTAL_ORIGIN}/`,
    links: readLinks(item),
  };
}

function readBody(item: CrisisItem): string {
  const mainText = toPlainText(item.bodytext) || toPlainText(item.mobilebody);
  const parts = [toPlainText(item.pushmessage), toPlainText(item.preamble), mainText];
  const linkTexts = item.bodylinks.map(({ text, url }) =>
    truncateText(toPlainText(text) || url, MAX_LINK_TEXT_LENGTH),
  );
  const keys = parts.map(collapseWhitespace);
  // The fields often repeat one another. Of two equal parts, the later one is kept.
  const isRepeated = (key: string, index: number) =>
    keys.some((other, otherIndex) => (other === key ? otherIndex > index : other.includes(key)));

  return parts
    .filter((part, index) => part && !isRepeated(keys[index] ?? '', index))
    .join('\n\n')
    .replace(/\{(\d+)\}/g, (slot, index) => linkTexts[Number(index)] ?? slot);
}

function readLinks(item: CrisisItem): EventLink[] {
  const linksByUrl = new Map<string, EventLink>();
  const textLinks = [item.preamble, item.bodytext, item.mobilebody].flatMap(findBodyLinks);
  for (const link of [...textLinks, ...item.bodylinks, ...item.links]) {
    const url = parseWebUrl(link.url, PORTAL_ORIGIN);
    if (url) linksByUrl.set(url, { text: collapseWhitespace(toPlainText(link.text)) || url, url });
  }
  return [...linksByUrl.values()];
}
