import { Pressable, Switch } from 'react-native';

import { useColors } from '@/theme/useColors';

import { ListRow } from '../ui/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.controlBorder, true: colors.primary }}
      thumbColor={colors.switchThumb}
    />
  );
  // The whole row is a touch target; assistive technology uses the switch itself.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow title={title} subtitle={subtitle} accessory={toggle} />
    </Pressable>
  );
}
