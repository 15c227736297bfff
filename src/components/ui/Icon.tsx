import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { useColors } from '@/theme/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the meaning is in the text or label beside it. */
export function Icon({ name, size = 20, color }: IconProps) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors.primary} aria-hidden />;
}
