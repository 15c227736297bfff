import { StyleSheet, View } from 'react-native';

import type { SourceId } from '@/domain/events/event';
import { getErrorCode, type SourceErrorCode } from '@/domain/status/sourceHealth';
import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslator } from '@/hooks/useTranslator';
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

/** Names the failing sources. Offline, the offline bar says it once for all of them. */
export function SourceErrors({ sourceIds }: { sourceIds: readonly SourceId[] }) {
  const color = useColors().tones.severe.text;
  const lines = useErrorLines(sourceIds);
  if (!useIsOnline()) return null;

  return lines.map((line) => (
    <View key={line} style={styles.line}>
      <Icon name="alert-circle-outline" size={18} color={color} />
      <Typography variant="captionStrong" color={color} style={styles.text}>
        {line}
      </Typography>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.xs },
  text: { flex: 1 },
});
