import { useEffect, useState } from 'react';

import { useObservable } from '@/hooks/useObservable';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import type { UserDataCopy } from '@/redux/copyDocument';
import { type CopyProblem, lastMerge, readCopy, undoMerge } from '@/services/prepare/copyTransfer';

import { CopyPreviewSheet } from './CopyPreviewSheet';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

/** "Open a copy", with its preview, its refusals and its undo. */
export function CopyOpener({ restoresSettings = false }: { restoresSettings?: boolean }) {
  const { t } = useTranslator();
  const { store, services } = useRuntime();
  const [result, setResult] = useState<UserDataCopy | CopyProblem | null>(null);
  const canUndo = useObservable(lastMerge) !== null;
  const problemText = typeof result === 'string' && t(`transfer.problems.${result}`);
  const announcement = problemText || (canUndo && t('transfer.merged'));
  useEffect(() => {
    if (announcement) services.screenReader.announceText(announcement);
  }, [services, announcement]);

  async function openCopy() {
    const file = await services.filePicker.pickFile();
    if (file) setResult(await readCopy(file, store.getState()));
  }

  return (
    <>
      {problemText && <Notice tone="severe" title={t('transfer.refused')} text={problemText} />}
      {canUndo && !problemText && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          text={t('transfer.merged')}
          action={{ label: t('common.undo'), onPress: () => undoMerge(store) }}
        />
      )}
      <RowCard>
        <ListRow
          icon="folder-open"
          title={t('transfer.open')}
          subtitle={t(restoresSettings ? 'transfer.restoreText' : 'transfer.openText')}
          onPress={openCopy}
        />
      </RowCard>
      {result !== null && typeof result !== 'string' && (
        <CopyPreviewSheet
          copy={result}
          restoresSettings={restoresSettings}
          onClose={() => setResult(null)}
        />
      )}
    </>
  );
}
