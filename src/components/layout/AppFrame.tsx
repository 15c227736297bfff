import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/useColors';

import { ErrorBoundary } from './ErrorBoundary';
import { StorageProblemStrip } from '../status/StorageProblemStrip';
import { ToastHost } from '../ui/ToastHost';

/** Keeps every screen clear of the status bar and the keyboard. Screens handle the bottom inset. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, insets, { backgroundColor: useColors().page }]}
    >
      <StorageProblemStrip />
      <ErrorBoundary>{children}</ErrorBoundary>
      <ToastHost position="bottom" />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
