import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ACTION_CARD_IDS } from '@/content/actionCardIds';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { ACTION_CARD_ICONS, SIGNALS_ICON } from './prepareIcons';
import { Section } from '../layout/Section';
import { useCardStyle } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface TileProps {
  icon: IconName;
  label: string;
  spokenLabel: string;
  onPress(): void;
}

function Tile({ icon, label, spokenLabel, onPress }: TileProps) {
  return (
    <View style={styles.cell}>
      <Touchable label={spokenLabel} onPress={onPress} style={[useCardStyle(), styles.tile]}>
        <IconCircle name={icon} isSolid />
        <Typography variant="captionStrong">{label}</Typography>
      </Touchable>
    </View>
  );
}

export function ActionTiles() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const title = t('prepare.actionCards.title');
  return (
    <Section
      title={title}
      action={{
        icon: 'call',
        label: t('prepare.numbersShort'),
        spokenLabel: t('prepare.numbers'),
        onPress: () => navigation.navigate('PhoneNumbers'),
      }}
    >
      <View style={styles.grid}>
        {ACTION_CARD_IDS.map((cardId) => {
          const name = t(`prepare.actionCards.names.${cardId}`);
          return (
            <Tile
              key={cardId}
              icon={ACTION_CARD_ICONS[cardId]}
              label={cardId === 'bleeding' ? t('prepare.actionCards.bleedingTile') : name}
              spokenLabel={`${title}: ${name}`}
              onPress={() => navigation.navigate('ActionCard', { cardId })}
            />
          );
        })}
        <Tile
          icon={SIGNALS_ICON}
          label={t('prepare.signals.tile')}
          spokenLabel={`${t('prepare.signals.tile')}: ${t('prepare.signals.title')}`}
          onPress={() => navigation.navigate('Signals')}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  // Three columns, or fewer when large text makes a label wider than a third.
  cell: { flexGrow: 1, minWidth: '33.3%', maxWidth: '100%', padding: SPACE.xs },
  tile: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACE.md },
});
