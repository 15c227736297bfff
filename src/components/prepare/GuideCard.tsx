import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { GuideId } from '@/domain/prepare/checklist';
import { joinSentences } from '@/domain/text/normalization';
import { useProgress } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { GUIDE_ICONS } from './prepareIcons';
import { ProgressSummary } from './ProgressSummary';
import { useCardStyle } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function GuideCard({ guideId }: { guideId: GuideId }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const colors = useColors();
  const progress = useProgress(guideId);
  const name = t(`prepare.guides.names.${guideId}`);
  const summary = t(`prepare.guides.summaries.${guideId}`);
  return (
    <Touchable
      label={joinSentences([name, t('prepare.progress.spoken', { ...progress }), summary])}
      onPress={() => navigation.navigate('Guide', { guideId })}
      style={useCardStyle()}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Typography variant="subheading" color={colors.primary}>
            {name}
          </Typography>
          <Typography variant="caption" isMuted>
            {summary}
          </Typography>
        </View>
        <IconCircle name={GUIDE_ICONS[guideId]} />
      </View>
      <View aria-hidden>
        <ProgressSummary label={name} progress={progress} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACE.sm },
  texts: { flex: 1 },
});
