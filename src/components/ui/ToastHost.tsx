import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
} from 'react-native-toast-message';

import { SECOND_MS } from '@/domain/time/durations';
import { useObservable } from '@/hooks/useObservable';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { createObservable } from '@/services/async/observable';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { hideToast, type ToastContent, visibleToast } from './toasts';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TAB_BAR_CLEARANCE = 84;
const VISIBILITY_MS = 5 * SECOND_MS;
const UNDO_VISIBILITY_MS = 10 * SECOND_MS;

function ToastMessage({ text, onUndo }: ToastContent) {
  const colors = useColors();
  const { t } = useTranslator();
  const { screenReader } = useServices();
  const message = text ?? t('common.actionFailed');
  useEffect(() => screenReader.announceText(message), [screenReader, message]);

  function handleUndo() {
    // First, since the undo may show a toast of its own.
    hideToast();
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

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastMessage {...props} /> : null,
};

function ActiveToast({ content, position }: { content: ToastContent; position: ToastPosition }) {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    const visibilityTime = content.onUndo ? UNDO_VISIBILITY_MS : VISIBILITY_MS;
    Toast.show({ props: content, visibilityTime, onHide: hideToast });
  }, [content]);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position={position}
      topOffset={top + SPACE.sm}
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 150 }}
    />
  );
}

const mountedHostIds = createObservable<readonly string[]>([]);

/** A modal covers the app's own host and needs one of its own. Only the newest host shows. */
export function ToastHost({ position }: { position: ToastPosition }) {
  const hostId = useId();
  useEffect(() => {
    mountedHostIds.set([...mountedHostIds.get(), hostId]);
    return () => mountedHostIds.set(mountedHostIds.get().filter((id) => id !== hostId));
  }, [hostId]);
  const isTopmost = useObservable(mountedHostIds).at(-1) === hostId;
  const content = useObservable(visibleToast);
  return isTopmost && content && <ActiveToast content={content} position={position} />;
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
