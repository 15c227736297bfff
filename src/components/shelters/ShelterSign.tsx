import { StyleSheet, View } from 'react-native';

import { SHELTER_SIGN_COLORS } from '@/theme/colors';

import { SeverityShape } from '../events/SeverityShape';
import { Icon } from '../ui/Icon';

/** The sign on the buildings: a blue triangle on orange. A restricted shelter gets a cross. */
export function ShelterSign({ size, isRestricted }: { size: number; isRestricted?: boolean }) {
  const { ground, restrictedGround, symbol } = SHELTER_SIGN_COLORS;
  const backgroundColor = isRestricted ? restrictedGround : ground;
  return (
    <View
      style={[styles.sign, { width: size, height: size, borderRadius: size / 5, backgroundColor }]}
    >
      {isRestricted ? (
        <Icon name="close" size={size * 0.7} color={symbol} />
      ) : (
        <SeverityShape severity="moderate" size={size * 0.6} color={symbol} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center' },
});
