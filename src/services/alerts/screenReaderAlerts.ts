import { isUnread } from '@/domain/events/unread';
import { getWarningCoverage } from '@/domain/status/warningCoverage';
import { joinSentences } from '@/domain/text/normalization';
import { buildSpeech } from '@/i18n/eventExport';
import { getTranslator } from '@/i18n/translator';

import type { Runtime } from '../runtime';

/** Returns a listener that announces each new or changed VMA once, and each loss of contact. */
export function createScreenReaderAlerts(runtime: Runtime): () => void {
  const { services, store, feed, repository, areaContext, clock } = runtime;
  const announcedVmaKeys = new Set<string>();
  let previousOutageText = '';

  return function announceChanges() {
    const translator = getTranslator(runtime.getLanguage());
    const { t } = translator;
    const texts = feed.get().bySource.vma.alerts.flatMap((item) => {
      const key = `${item.event.id} ${item.event.updatedAt}`;
      if (announcedVmaKeys.has(key) || !isUnread(item, store.getState().readMarks)) return [];
      announcedVmaKeys.add(key);
      return buildSpeech(item, translator).text;
    });

    const { localCodes } = areaContext.get().area;
    const { outage } = getWarningCoverage(repository.statuses.get(), clock.get(), localCodes);
    const outageText = joinSentences([
      outage && t('status.cannotCheck'),
      outage?.isProlonged && t('status.listenToRadio'),
    ]);
    if (outageText && outageText !== previousOutageText) texts.push(outageText);
    previousOutageText = outageText;

    // One announcement, since a second would interrupt the first.
    if (texts.length > 0) services.screenReader.announceText(texts.join(' '));
  };
}
