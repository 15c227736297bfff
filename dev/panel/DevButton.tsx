import { Pressable, StyleSheet, Text } from 'react-native';

interface DevButtonProps {
  label: string;
  isActive?: boolean;
  onPress(): unknown;
}

/** Development controls look unlike the app on purpose. */
export function DevButton({ label, isActive, onPress }: DevButtonProps) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isActive && styles.active]}>
      <Text style={devStyles.text}>{label}</Text>
    </Pressable>
  );
}

export const devStyles = StyleSheet.create({
  surface: { backgroundColor: '#22252A' },
  heading: { color: '#FFD84D', fontSize: 13, fontWeight: 'bold' },
  text: { color: '#FFFFFF', fontSize: 13 },
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 26,
    paddingHorizontal: 10,
    borderRadius: 4,
    backgroundColor: '#42474F',
  },
  active: { backgroundColor: '#1F66C1' },
});
