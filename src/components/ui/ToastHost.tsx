import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import type { ToastContent } from './toasts';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TAB_BAR_CLEARANCE = 84;

function ToastMessage({ text, onUndo }: ToastContent) {
  const colors = useColors();
  const { t } = useTranslator();
  const { screenReader } = useServices();
  const message = text ?? t('common.actionFailed');
  useEffect(() => screenReader.announceText(message), [screenReader, message]);

  function handleUndo() {
    // First, since the undo may show a toast of its own.
    Toast.hide();
    onUndo?.();
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.action }]}>
      <Typography color={colors.inverseText} style={styles.text}>
        {message}
      </Typography>
      {onUndo && (
        <Touchable label={t('common.undo')} onPress={handleUndo} style={styles.undo}>
          <Typography variant="subheading" color={colors.inverseText}>
            {t('common.undo')}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

// A hidden toast is only moved off screen, where it would stay reachable by a screen reader.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 150 }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACE.md },
  undo: { justifyContent: 'center' },
});
