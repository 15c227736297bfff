import { DomUtils, parseDocument } from 'htmlparser2';

import type { EventLink } from '@/domain/events/event';

import { MAX_FIELD_LENGTH, toPlainText } from '../plainText';

/** Leaves out the punctuation that ends the sentence around an address. */
const ADDRESS_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?)]/gi;

function findAnchors(html: string): EventLink[] {
  if (!/<a\s/i.test(html)) return [];
  const document = parseDocument(html.slice(0, MAX_FIELD_LENGTH));
  return DomUtils.getElementsByTagName('a', document).map((anchor) => ({
    text: DomUtils.textContent(anchor),
    url: anchor.attribs.href ?? '',
  }));
}

/** The written addresses and the anchors in a field of HTML or plain text. Not yet validated. */
export function findBodyLinks(field: string): EventLink[] {
  const addresses = (toPlainText(field).match(ADDRESS_PATTERN) ?? []).map((text) => ({
    text,
    url: text.replace(/^www\./i, 'https://$&'),
  }));
  return [...addresses, ...findAnchors(field)];
}
