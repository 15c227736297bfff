import { StyleSheet, View } from 'react-native';

import type { SourceId } from '@/domain/events/event';
import { getErrorCode, type SourceErrorCode } from '@/domain/status/sourceHealth';
import { getOldestFetchTime } from '@/domain/status/warningCoverage';
import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslator } from '@/hooks/useTranslator';
import { describeLastCheck } from '@/i18n/coverageText';
import { formatList } from '@/i18n/listFormat';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

function getTextKey(code: SourceErrorCode) {
  if (code === 'notConfigured') return 'status.sourceNotConfigured';
  if (code === 'incomplete') return 'status.sourceIncomplete';
  return code === 'disabled' ? 'status.sourceDisabled' : 'status.sourceRetrying';
}

/** More failing sources than this share one line, since the cause is then the connection. */
const MAX_RETRY_LINE_COUNT = 2;

function useErrorLines(sourceIds: readonly SourceId[]): string[] {
  const translator = useTranslator();
  const { t } = translator;
  const statuses = useSourceStatuses();
  const errors = sourceIds.flatMap((sourceId) => {
    const code = getErrorCode(statuses[sourceId]);
    return code
      ? ({ textKey: getTextKey(code), source: t(`status.sources.${sourceId}`) } as const)
      : [];
  });

  const retries = errors.filter(({ textKey }) => textKey === 'status.sourceRetrying');
  const mergedErrors = retries.length > MAX_RETRY_LINE_COUNT ? retries : [];
  const lines = errors
    .filter((error) => !mergedErrors.includes(error))
    .map(({ textKey, source }) => t(textKey, { source }));
  const source = formatList(
    mergedErrors.map((error) => error.source),
    translator,
  );
  return source ? [t('status.sourceRetrying', { source }), ...lines] : lines;
}

/** Names the failing sources and their last check. Offline, the offline bar gives the cause. */
export function SourceErrors({ sourceIds }: { sourceIds: readonly SourceId[] }) {
  const translator = useTranslator();
  const color = useColors().tones.severe.text;
  const now = useNow();
  const isOnline = useIsOnline();
  const errorLines = useErrorLines(sourceIds);
  const statuses = useSourceStatuses();
  if (errorLines.length === 0) return null;

  const lastCheckTime = getOldestFetchTime(
    sourceIds.map((id) => statuses[id]).filter(({ failure, fetchedAt }) => failure && fetchedAt),
  );
  const lines = isOnline ? errorLines : [];
  if (lines.length === 0 && !lastCheckTime) return null;
  return (
    <View style={styles.errors}>
      <Icon name="alert-circle-outline" size={18} color={color} />
      <View style={styles.lines}>
        {lines.map((line) => (
          <Typography key={line} variant="captionStrong" color={color}>
            {line}
          </Typography>
        ))}
        {lastCheckTime && (
          <Typography variant="caption" color={color}>
            {describeLastCheck(lastCheckTime, now, translator)}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  errors: { flexDirection: 'row', gap: SPACE.xs },
  lines: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
