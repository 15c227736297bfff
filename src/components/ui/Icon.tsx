import { Text } from 'react-native';

import { getIconCharacter, type IconName } from '@/theme/icons';
import { FONTS } from '@/theme/textStyles';
import { useColors } from '@/theme/useColors';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the meaning is in the text or label beside it. */
export function Icon({ name, size = 20, color }: IconProps) {
  const colors = useColors();
  const style = { fontFamily: FONTS.icons, fontSize: size, color: color ?? colors.primary };
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {getIconCharacter(name)}
    </Text>
  );
}
