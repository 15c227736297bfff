import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type ChecklistItem, getItemStatus, getNextItems } from '@/domain/prepare/checklist';
import { useProgress } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeAmount } from '@/i18n/prepare/prepareText';
import { selectHousehold, selectItems } from '@/redux/prepareSelectors';
import { SPACE } from '@/theme/metrics';

import { ItemLinkRow } from './ItemLinkRow';
import { ProgressSummary } from './ProgressSummary';
import { Section } from '../layout/Section';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

export function NextItemRow({ item }: { item: ChecklistItem }) {
  const translator = useTranslator();
  const { t } = translator;
  const household = useUserData(selectHousehold);
  const status = useUserData((state) => getItemStatus(item, state.prepare));
  if (status === 'recheck') {
    return <ItemLinkRow item={item} tone="moderate" subtitle={t('prepare.checklist.recheck')} />;
  }
  // Not the guide's name: on Home, "Power cut" would read as an event.
  const subtitle = item.amountKind
    ? describeAmount(item.amountKind, household, translator).total
    : t(`prepare.needs.${item.need}`);
  return <ItemLinkRow item={item} subtitle={subtitle} />;
}

function NextItems() {
  const { t } = useTranslator();
  const items = useUserData(
    (state) => getNextItems(selectItems(state), state.prepare),
    shallowEqual,
  );
  if (items.length === 0) return <Typography>{t('prepare.progress.complete')}</Typography>;
  return (
    <View style={styles.nextItems}>
      <Typography variant="captionStrong" isMuted headingLevel={3}>
        {t('prepare.progress.next')}
      </Typography>
      {items.map((item) => (
        <NextItemRow key={item.id} item={item} />
      ))}
    </View>
  );
}

function OverallProgress() {
  const { t } = useTranslator();
  return <ProgressSummary label={t('prepare.progress.overall')} progress={useProgress()} />;
}

export function ReadinessCard() {
  return (
    <Card style={styles.card}>
      <OverallProgress />
      <NextItems />
    </Card>
  );
}

/** The readiness card as a section of Home. */
export function ReadinessSection() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const title = t('prepare.progress.title');
  const action = {
    label: t('common.viewAll'),
    spokenLabel: t('common.viewAllOf', { section: title }),
    onPress: () => navigation.navigate('Tabs', { screen: 'Prepare' }),
  };
  return (
    <Section title={title} action={action}>
      <Card>
        <OverallProgress />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  // The last row has padding of its own.
  nextItems: { marginBottom: -SPACE.md },
});
