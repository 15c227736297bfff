import { useEffect, useRef } from 'react';

import { buildSpeech } from '@/i18n/eventExport';

import { useUnreadItems } from '../events/useUnread';
import { useWarningCoverage } from '../status/useSourceStatus';
import { useServices } from '../useRuntime';
import { useTranslator } from '../useTranslator';

/** Announces each new or changed VMA once, and each loss of contact. Mount it once. */
export function useScreenReaderAlerts(): void {
  const { screenReader } = useServices();
  const translator = useTranslator();
  const unreadItems = useUnreadItems();
  const isContactLost = useWarningCoverage().health === 'unavailable';
  const announcedKeys = useRef(new Set<string>());

  useEffect(() => {
    const texts = unreadItems.flatMap((item) => {
      const key = `${item.event.id} ${item.event.updatedAt}`;
      if (item.event.kind !== 'vma' || announcedKeys.current.has(key)) return [];
      announcedKeys.current.add(key);
      return buildSpeech(item, translator).text;
    });
    // One announcement, since a second would interrupt the first.
    if (texts.length > 0) screenReader.announceText(texts.join(' '));
  }, [unreadItems, screenReader, translator]);

  useEffect(() => {
    const { t } = translator;
    if (!isContactLost) return;
    screenReader.announceText(`${t('status.cannotCheck')}. ${t('status.listenToRadio')}`);
  }, [isContactLost, screenReader, translator]);
}
