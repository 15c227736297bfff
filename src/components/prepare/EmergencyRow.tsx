import { StyleSheet, View } from 'react-native';

import { usePositionState } from '@/hooks/places/usePosition';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { PositionReadout } from './PositionReadout';
import { Card } from '../ui/Card';
import { EmergencyNumberRow } from '../ui/PhoneNumberRow';
import { Typography } from '../ui/Typography';

/** The row that calls 112, with the position to read out below it. */
export function EmergencyRow() {
  const { t } = useTranslator();
  const { position } = usePositionState();
  return (
    <View>
      <EmergencyNumberRow />
      <Card tone="info" style={styles.panel}>
        <PositionReadout />
        {position && <Typography variant="caption">{t('prepare.position.readOut')}</Typography>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, padding: SPACE.md, marginBottom: SPACE.md },
});
