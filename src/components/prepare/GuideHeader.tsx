import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { GuideId } from '@/domain/prepare/checklist';
import { useProgress } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeAmountBasis } from '@/i18n/prepare/prepareText';
import { selectHousehold } from '@/redux/prepareSelectors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { PageTitle } from './PageHeader';
import { ProgressSummary } from './ProgressSummary';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

function HouseholdLink() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const basis = describeAmountBasis(useUserData(selectHousehold), translator);
  return (
    <Touchable
      label={`${t('prepare.household.title')}, ${basis}`}
      onPress={() => navigation.navigate('Household')}
      style={styles.link}
    >
      <View style={styles.basis}>
        <Typography variant="caption">{basis}</Typography>
      </View>
      <Typography variant="captionStrong" color={colors.primary}>
        {t('prepare.household.change')}
      </Typography>
    </Touchable>
  );
}

function GuideProgress({ guideId }: { guideId: GuideId }) {
  const { t } = useTranslator();
  return (
    <ProgressSummary
      label={t('prepare.guides.views.checklist')}
      progress={useProgress(guideId)}
      countTestID="checklist-progress"
      title={<PageTitle>{t(`prepare.guides.names.${guideId}`)}</PageTitle>}
    />
  );
}

/** Kept low, so that the first checkbox is in the upper half of the screen. */
export function GuideHeader({ guideId }: { guideId: GuideId }) {
  return (
    <Card tone="info" style={styles.card}>
      <GuideProgress guideId={guideId} />
      <HouseholdLink />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.sm, paddingBottom: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  basis: { flex: 1 },
});
