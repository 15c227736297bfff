import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_IDS_BY_GROUP, type CardGroup } from '@/content/cards/cardIds';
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
        <IconCircle name={icon} size={32} isSolid />
        <Typography variant="captionStrong">{label}</Typography>
      </Touchable>
    </View>
  );
}

function TileGroup({ group, children }: { group: CardGroup; children?: ReactNode }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <View style={styles.group}>
      <Typography variant="label" isMuted role="heading">
        {t(`prepare.actionCards.groups.${group}`)}
      </Typography>
      <View style={styles.grid}>
        {CARD_IDS_BY_GROUP[group].map((cardId) => {
          const name = t(`prepare.actionCards.names.${cardId}`);
          return (
            <Tile
              key={cardId}
              icon={ACTION_CARD_ICONS[cardId]}
              label={cardId === 'bleeding' ? t('prepare.actionCards.bleedingTile') : name}
              spokenLabel={`${t('prepare.actionCards.title')}: ${name}`}
              onPress={() => navigation.navigate('ActionCard', { cardId })}
            />
          );
        })}
        {children}
      </View>
    </View>
  );
}

export function ActionTiles() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <Section
      title={t('prepare.actionCards.title')}
      action={{
        icon: 'call',
        label: t('prepare.numbersShort'),
        spokenLabel: t('prepare.numbers'),
        onPress: () => navigation.navigate('PhoneNumbers'),
      }}
    >
      <TileGroup group="outside">
        <Tile
          icon={SIGNALS_ICON}
          label={t('prepare.signals.tile')}
          spokenLabel={`${t('prepare.signals.tile')}: ${t('prepare.signals.title')}`}
          onPress={() => navigation.navigate('Signals')}
        />
      </TileGroup>
      <TileGroup group="home" />
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  // Three columns, or fewer when large text makes a label wider than a third.
  cell: { flexGrow: 1, minWidth: '33.3%', maxWidth: '100%', padding: SPACE.xs },
  // Low enough for every tile to fit on the first screen, below the supply days.
  tile: { alignItems: 'center', gap: SPACE.xs, paddingHorizontal: 2, paddingVertical: SPACE.sm },
});
