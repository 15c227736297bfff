import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import type { Action } from '../ui/Button';
import { useCardStyle } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

function QuickAction({ icon, color, label, onPress }: Action & { icon: IconName; color: string }) {
  return (
    <Touchable label={label} onPress={onPress} style={[useCardStyle(), styles.action]}>
      <Icon name={icon} size={20} color={color} />
      <Typography variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

export function QuickActions() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { primary, tones } = useColors();
  return (
    <View style={styles.row}>
      <QuickAction
        icon="volume-high"
        color={primary}
        label={t('home.siren')}
        onPress={() => navigation.navigate('Siren')}
      />
      <QuickAction
        icon="flash-off"
        color={primary}
        label={t('home.powerCut')}
        onPress={() => navigation.navigate('ActionCard', { cardId: 'power-cut' })}
      />
      {/* The page with the position to read out, so that a stray tap does not start a call. */}
      <QuickAction
        icon="call"
        color={tones.extreme.text}
        label="112"
        onPress={() => navigation.navigate('PhoneNumbers')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: {
    flexGrow: 1,
    minWidth: 56,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 0,
    padding: SPACE.sm,
  },
  label: { textAlign: 'center' },
});
