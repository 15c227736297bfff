import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { BEAT_INTERVAL_MS, BEATS_PER_MINUTE } from '@/domain/prepare/compressionBeat';
import { useCompressionBeat } from '@/hooks/prepare/useCompressionBeat';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { EmergencyFooter } from './EmergencyFooter';
import { MAX_FOOTER_TEXT_SCALE } from './PositionReadout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Typography } from '../ui/Typography';

const FADE_MS = BEAT_INTERVAL_MS * 0.7;

/** Pulses and vibrates for as long as it is mounted. */
function BeatIndicator() {
  const { t } = useTranslator();
  const { vibrateDevice } = useServices();
  const color = useColors().tones.extreme.text;
  const isMotionReduced = useReducedMotion();
  const [pulse] = useState(() => new Animated.Value(1));
  useCompressionBeat(() => {
    vibrateDevice();
    pulse.setValue(1);
    Animated.timing(pulse, { toValue: 0, duration: FADE_MS, useNativeDriver: true }).start();
  });

  const interpolateFrom = (restingValue: number) =>
    pulse.interpolate({ inputRange: [0, 1], outputRange: [restingValue, 1] });
  const scale = isMotionReduced ? 1 : interpolateFrom(0.6);
  return (
    <Card tone="extreme" style={styles.indicator}>
      <Animated.View style={{ opacity: interpolateFrom(0.25), transform: [{ scale }] }}>
        <IconCircle name="heart" size={56} tone="extreme" isSolid />
      </Animated.View>
      <View accessible style={styles.texts}>
        <Typography
          variant="subheading"
          color={color}
          maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}
        >
          {t('prepare.beat.instruction')}
        </Typography>
        <Typography maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
          {t('prepare.beat.rate', { rate: BEATS_PER_MINUTE })}
        </Typography>
      </View>
    </Card>
  );
}

/** The emergency footer with a beat for chest compressions, which stops when the screen is left. */
export function CprFooter() {
  const { t } = useTranslator();
  const [isBeating, setIsBeating] = useState(false);
  useFocusEffect(useCallback(() => () => setIsBeating(false), []));
  const label = t(isBeating ? 'prepare.beat.stop' : 'prepare.beat.start');
  return (
    <>
      {isBeating && <BeatIndicator />}
      <EmergencyFooter>
        <Button
          icon={isBeating ? 'stop' : 'pulse'}
          label={label}
          spokenLabel={`${label}, ${t('prepare.beat.rate', { rate: BEATS_PER_MINUTE })}`}
          onPress={() => setIsBeating(!isBeating)}
          style={styles.button}
        />
      </EmergencyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm },
  texts: { flex: 1 },
  button: { flexGrow: 1 },
});
