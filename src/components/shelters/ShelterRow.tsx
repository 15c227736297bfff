import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getMunicipalityName } from '@/domain/places/municipalities';
import type { Shelter } from '@/domain/shelters/shelter';
import { joinSentences } from '@/domain/text/normalization';
import { useShelterOrigin } from '@/hooks/shelters/useShelters';
import { useTranslator } from '@/hooks/useTranslator';
import { describeCapacity, describeDistance, getShelterName } from '@/i18n/shelterText';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { ShelterSign } from './ShelterSign';
import { useCardStyle } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface ShelterRowProps {
  shelter: Shelter;
  /** True in a list whose header says what the distances are measured from. */
  isOriginStated?: boolean;
}

export function ShelterRow({ shelter, isOriginStated }: ShelterRowProps) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const shelterOrigin = useShelterOrigin();
  const name = getShelterName(shelter, translator);
  const details = [
    getMunicipalityName(shelter.municipalityCode),
    describeCapacity(shelter, translator),
  ];
  const distance = describeDistance(
    shelter,
    isOriginStated ? { origin: shelterOrigin.origin } : shelterOrigin,
    translator,
  );

  return (
    <Touchable
      testID="shelter-row"
      label={joinSentences([
        name,
        shelter.isRestricted && t('shelters.restricted'),
        ...details,
        distance,
      ])}
      onPress={() => navigation.navigate('ShelterDetail', { id: shelter.id })}
      style={[useCardStyle(), styles.row]}
    >
      <ShelterSign size={32} isRestricted={shelter.isRestricted} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Typography variant="subheading" color={colors.primary} language="sv">
            {name}
          </Typography>
          <Typography variant="caption" isMuted>
            {details.filter(Boolean).join(' · ')}
          </Typography>
          {shelter.isRestricted && <Chip label={t('shelters.restricted')} tone="severe" />}
        </View>
        {distance && <Typography variant="label">{distance}</Typography>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, alignItems: 'flex-start', gap: 2 },
});
