import { StyleSheet, View } from 'react-native';

import type { SourceId } from '@/domain/events/event';
import type { SourceErrorCode } from '@/domain/status/sourceHealth';
import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useIsOnline } from '@/hooks/useQueryEnvironment';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

function getTextKey(code: SourceErrorCode) {
  if (code === 'notConfigured') return 'status.sourceNotConfigured';
  if (code === 'clockSkew') return 'status.errors.clockSkew';
  return code === 'disabled' ? 'status.sourceDisabled' : 'status.sourceRetrying';
}

/** One line per failing source. Offline, the offline bar says it once for all of them. */
export function SourceErrors({ sourceIds }: { sourceIds: readonly SourceId[] }) {
  const { t } = useTranslator();
  const color = useColors().tones.severe.text;
  const statuses = useSourceStatuses();
  if (!useIsOnline()) return null;

  return sourceIds.map((sourceId) => {
    const { lastError } = statuses[sourceId];
    if (!lastError) return null;
    return (
      <View key={sourceId} style={styles.line}>
        <Icon name="alert-circle-outline" size={18} color={color} />
        <Typography variant="captionStrong" color={color} style={styles.text}>
          {t(getTextKey(lastError), { source: t(`status.sources.${sourceId}`) })}
        </Typography>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.xs },
  text: { flex: 1 },
});
