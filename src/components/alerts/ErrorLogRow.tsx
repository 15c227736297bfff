import { Platform } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { getErrorLogLines } from '@/services/diagnostics/errorLog';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function ErrorLogRow() {
  const { t } = useTranslator();
  const { config, shareText } = useServices();

  function shareErrorLog(): Promise<void> {
    const lines = getErrorLogLines();
    const header = `Varsko ${config.version}, ${Platform.OS} ${Platform.Version}, errorCount=${lines.length}`;
    return shareText([header, ...lines].join('\n'));
  }

  return (
    <RowCard>
      <ListRow
        icon="document-text"
        tone="neutral"
        title={t('alerts.selfCheck.shareLog')}
        subtitle={t('alerts.selfCheck.shareLogText')}
        onPress={shareErrorLog}
      />
    </RowCard>
  );
}
