import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { isHouseholdAssumed } from '@/domain/prepare/household';
import { joinSentences } from '@/domain/text/normalization';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting, useUserData } from '@/hooks/useUserData';
import { selectHousehold } from '@/redux/prepareSelectors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

/**
 * Offers the household questions until they are answered or declined. It is one low row, so that
 * the first-aid cards below it stay on the first screen.
 */
export function HouseholdOffer() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const colors = useColors();
  const household = useUserData(selectHousehold);
  const [isOffered, setIsOffered] = useSetting('offersHouseholdQuestions');
  if (!isOffered || household.isConfirmed) return null;

  const title = t('prepare.questions.offer');
  const reason = t(`prepare.questions.${isHouseholdAssumed(household) ? 'untilThen' : 'benefit'}`);
  return (
    <Card tone="info" style={styles.card}>
      <Touchable
        label={joinSentences([title, reason])}
        onPress={() => navigation.navigate('HouseholdQuestions')}
        style={styles.offer}
      >
        <Typography variant="label" color={colors.tones.info.text}>
          {title}
        </Typography>
        <Typography variant="caption">{reason}</Typography>
      </Touchable>
      <IconButton
        icon="close"
        label={t('prepare.questions.dismiss')}
        onPress={() => setIsOffered(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingLeft: SPACE.lg },
  offer: { flex: 1, paddingVertical: SPACE.sm },
});
