import { useObservable } from '@/hooks/useObservable';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';

import { TopStrip } from '../layout/TopStrip';

export function StorageProblemStrip() {
  const { t } = useTranslator();
  const { userData } = useRuntime();
  const problem = useObservable(userData.problem);
  if (!problem) return null;

  const actions = {
    writeFailed: { icon: 'refresh', onPress: userData.retryWrite },
    damaged: { icon: 'close', onPress: userData.dismissDamageNotice },
    readFailed: { icon: 'refresh', onPress: userData.retryRead },
    newerVersion: undefined,
  } as const;
  return (
    <TopStrip
      icon="save"
      tone="severe"
      text={t(`common.storage.${problem}`)}
      action={actions[problem]}
    />
  );
}
