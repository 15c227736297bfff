// The portal's editors write news about a VMA, and the article stays listed after the VMA ends.
import type { Event } from './event';
import { getEndTime } from './lifecycle';
import { HOUR_MS } from '../time/durations';

const VMA_MENTION_PATTERN = /viktigt meddelande|\bVMA\b/i;
/** Anchored to the start of a sentence, which excludes "stanna inne tills faran är över". */
const ALL_CLEAR_PATTERN =
  /(?:^|[.:!–-]\s+)(?:faran (?:är )?(?:nu )?över|(?:meddelandet|VMA:?t?) (?:gäller inte längre|har upphört|är (?:avslutat|hävt|upphävt)))(?![a-zåäö])(?![^.]*\bmen\b)/im;
/** How long before a VMA is issued, or after it ends, an article about it may be published. */
const PUBLICATION_MARGIN_MS = HOUR_MS;

export function isAllClearText(text: string): boolean {
  return ALL_CLEAR_PATTERN.test(text);
}

/** The VMAs that `article` reports on, judged by its wording, area and time of publication. */
export function findReportedVmas(article: Event, vmas: readonly Event[]): Event[] {
  if (!VMA_MENTION_PATTERN.test(`${article.headline} ${article.summary}`)) return [];
  const publicationTime = Date.parse(article.issuedAt);
  return vmas.filter(
    (vma) =>
      !vma.isTest &&
      publicationTime >= Date.parse(vma.issuedAt) - PUBLICATION_MARGIN_MS &&
      publicationTime <= getEndTime(vma) + PUBLICATION_MARGIN_MS &&
      [...vma.areas, ...vma.uncertainAreas].some((code) => article.areas.includes(code)),
  );
}

/** Makes routine the articles whose VMAs have all ended. Returns `articles` itself if none has. */
export function demoteEndedVmaArticles(
  articles: readonly Event[],
  vmas: readonly Event[],
): readonly Event[] {
  const demoted = articles.map((article) => {
    const reportedVmas = findReportedVmas(article, vmas);
    const isOver =
      reportedVmas.length > 0 && reportedVmas.every(({ status }) => status === 'ended');
    return isOver ? { ...article, isRoutine: true } : article;
  });
  return demoted.every((article, index) => article === articles[index]) ? articles : demoted;
}
