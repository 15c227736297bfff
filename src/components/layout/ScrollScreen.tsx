import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_CONTENT_STYLE, SPACE } from '@/theme/metrics';

import { BackBar } from './BackBar';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling page of a tab. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

/** Buttons fixed at the foot of a screen that has no tab bar. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>{children}</View>;
}

interface StackScreenProps extends ScrollContentProps {
  barActions?: ReactNode;
  footer?: ReactNode;
}

/** A scrolling page above the tabs, with a back button. */
export function StackScreen({ barActions, footer, testID, ...contentProps }: StackScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View testID={testID} style={styles.screen}>
      <BackBar>{barActions}</BackBar>
      <ScrollContent
        contentContainerStyle={!footer && { paddingBottom: bottom + SPACE.xl }}
        {...contentProps}
      />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: PAGE_CONTENT_STYLE,
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
