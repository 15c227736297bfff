import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMERGENCY_NUMBER } from '@/content/phoneNumbers';
import { toPhoneUrl } from '@/domain/text/phoneUrl';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { PositionReadout } from './PositionReadout';
import { Button } from '../ui/Button';
import { WrappingRow } from '../ui/Chip';

/** The 112 button under the position to read out. `children` are buttons beside it. */
export function EmergencyFooter({ children }: { children?: ReactNode }) {
  const { t } = useTranslator();
  const { openUrl } = useServices();
  return (
    <View style={styles.footer}>
      <PositionReadout />
      <WrappingRow>
        <Button
          appearance="destructive"
          icon="call"
          label={t('common.callNumber', { number: EMERGENCY_NUMBER })}
          onPress={() => openUrl(toPhoneUrl(EMERGENCY_NUMBER))}
          style={styles.button}
        />
        {children}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
  button: { flexGrow: 1 },
});
