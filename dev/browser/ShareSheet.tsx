import { useObservable } from '@/hooks/useObservable';
import { createObservable } from '@/services/async/observable';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { DevButton, devStyles } from '../panel/DevButton';

export const sharedText = createObservable<string | null>(null);

/** Stands in for the system's share sheet by showing the text that would be shared. */
export function ShareSheet() {
  const text = useObservable(sharedText);
  if (text === null) return null;
  return (
    <View role="dialog" aria-label="Share sheet" style={[devStyles.surface, styles.sheet]}>
      <ScrollView tabIndex={0}>
        <Text selectable style={devStyles.text}>
          {text}
        </Text>
      </ScrollView>
      <DevButton label="Close" onPress={() => sharedText.set(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '45%', gap: 8, padding: 12 },
});
