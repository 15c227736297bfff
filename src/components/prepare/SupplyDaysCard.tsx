import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { countPeople, isHouseholdAssumed } from '@/domain/prepare/household';
import { countSupplyDays, sortSupplyNeeds, type SupplyNeed } from '@/domain/prepare/supplyDays';
import { joinSentences } from '@/domain/text/normalization';
import { useChecklistValue } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { formatQuantity } from '@/i18n/prepare/prepareText';
import { selectHousehold } from '@/redux/prepareSelectors';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { NEED_ICONS } from './prepareIcons';
import { useCardStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressTrack } from '../ui/ProgressTrack';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface SupplyFigureProps {
  need: SupplyNeed;
  dayCount: number;
  /** Leaves out the bar. */
  isCompact?: boolean;
}

/** "Water 3 days", over a bar that fills at the household's target. */
export function SupplyFigure({ need, dayCount, isCompact }: SupplyFigureProps) {
  const translator = useTranslator();
  const colors = useColors();
  const targetDayCount = useUserData((state) => selectHousehold(state).days);
  const color = dayCount >= targetDayCount ? colors.tones.success.text : colors.primary;
  const name = translator.t(`prepare.needs.${need}`);
  const days = formatQuantity(dayCount, 'days', translator);
  return (
    <View>
      <View style={styles.line}>
        <Icon name={NEED_ICONS[need]} size={16} color={color} />
        <Typography variant="label">{name}</Typography>
        {isCompact && (
          <Typography variant="subheading" color={color}>
            {days}
          </Typography>
        )}
      </View>
      {!isCompact && (
        <View style={styles.figure}>
          <Typography variant="title" color={color}>
            {days}
          </Typography>
          <ProgressTrack
            label={name}
            value={Math.min(dayCount, targetDayCount)}
            max={targetDayCount}
            color={color}
          />
        </View>
      )}
    </View>
  );
}

/** The days that water and food last, the shorter first. It opens the arithmetic. */
export function SupplyDaysCard({ isCompact }: { isCompact?: boolean }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const household = useUserData(selectHousehold);
  const dayCounts = useChecklistValue(countSupplyDays);
  const needs = sortSupplyNeeds(dayCounts);
  const caption = isHouseholdAssumed(household)
    ? t('supplies.days.assumedEstimate')
    : t('supplies.days.estimateFor', {
        people: formatQuantity(countPeople(household), 'people', translator),
      });
  const spokenFigures = needs.map(
    (need) =>
      `${t(`prepare.needs.${need}`)}: ${formatQuantity(dayCounts[need], 'days', translator)}`,
  );

  return (
    <Touchable
      label={joinSentences([...spokenFigures, caption, t('supplies.days.seeHow')])}
      onPress={() => navigation.navigate('SupplyDays')}
      style={[useCardStyle(), styles.card, isCompact && styles.compactCard]}
    >
      <View aria-hidden style={styles.figures}>
        {needs.map((need) => (
          <View key={need} style={styles.column}>
            <SupplyFigure need={need} dayCount={dayCounts[need]} isCompact={isCompact} />
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <Typography variant="caption" isMuted>
          {caption}
        </Typography>
        <Typography variant="captionStrong" color={colors.primary}>
          {t('supplies.days.seeHow')}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  compactCard: { gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  column: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  figure: { gap: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
