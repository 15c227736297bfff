import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/domain/text/language';
import type { Tone } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleLanguage?: Language;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a tappable row. */
  accessory?: ReactNode;
  role?: 'button' | 'link';
  testID?: string;
  onPress?(): unknown;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    subtitle,
    titleLanguage,
    icon,
    tone,
    accessory,
    role = 'button',
    testID,
    onPress,
  } = props;
  const colors = useColors();
  const content = (
    <>
      {icon && <IconCircle name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Typography variant="label" language={titleLanguage}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" isMuted>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} color={colors.mutedText} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = subtitle ? `${title}, ${subtitle}` : title;
  return (
    <Touchable role={role} label={label} testID={testID} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
});
