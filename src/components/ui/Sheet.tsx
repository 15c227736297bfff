import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTranslator } from '@/hooks/useTranslator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { detectSecondTap } from './doubleTap';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A modal sheet at the foot of the screen. It shows while it is mounted and its screen has focus,
 * so that it never covers a warning that a notification opens.
 */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { t } = useTranslator();
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.root, { backgroundColor: colors.backdrop }]}
      >
        <View
          style={[styles.backdrop, { minHeight: insets.top + SPACE.lg }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => !detectSecondTap(event) && onClose()}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Typography variant="heading" role="heading" style={styles.title}>
              {title}
            </Typography>
            <IconButton
              icon="close"
              label={t('common.close')}
              color={colors.text}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <ToastHost position="top" />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
});
