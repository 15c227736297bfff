import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useRuntime';

import { Typography, type TypographyProps } from '../ui/Typography';

/** The screen's main heading. It takes screen-reader focus whenever the screen is shown. */
export function ScreenTitle({ variant = 'title', ...textProps }: TypographyProps) {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      if (viewRef.current) screenReader.focusView(viewRef.current);
    }, [screenReader]),
  );
  return (
    <View ref={viewRef} accessible role="heading" style={styles.title}>
      <Typography variant={variant} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
