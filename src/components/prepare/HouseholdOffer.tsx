import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isHouseholdAssumed } from '@/domain/prepare/household';
import { joinSentences } from '@/domain/text/normalization';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting, useUserData } from '@/hooks/useUserData';
import { selectHousehold } from '@/redux/prepareSelectors';
import { SPACE } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

/** Offers the household questions until they are answered or declined. It blocks nothing. */
export function HouseholdOffer() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const household = useUserData(selectHousehold);
  const [isOffered, setIsOffered] = useSetting('offersHouseholdQuestions');
  if (!isOffered || household.isConfirmed) return null;
  return (
    <Card tone="info" style={styles.card}>
      <Typography>
        {joinSentences([
          isHouseholdAssumed(household) && t('prepare.household.assumed'),
          t('prepare.questions.offer'),
        ])}
      </Typography>
      <View style={styles.buttons}>
        <Button
          appearance="text"
          label={t('prepare.questions.dismiss')}
          onPress={() => setIsOffered(false)}
        />
        <Button
          appearance="text"
          icon="arrow-forward-circle"
          label={t('prepare.questions.start')}
          onPress={() => navigation.navigate('HouseholdQuestions')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.md, paddingBottom: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.xl,
  },
});
