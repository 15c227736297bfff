import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { TitleRow } from '../layout/TitleRow';
import { Button } from '../ui/Button';
import { ProgressTrack } from '../ui/ProgressTrack';
import { Typography } from '../ui/Typography';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  /** Omitted where there is nothing to go back to. */
  onBack?(): void;
}

export function StepProgress({ stepIndex, stepCount, onBack }: StepProgressProps) {
  const { t } = useTranslator();
  const label = t('onboarding.progress', { step: stepIndex + 1, total: stepCount });
  return (
    <View style={styles.header}>
      <TitleRow>
        <Typography variant="captionStrong" isMuted aria-hidden>
          {label}
        </Typography>
        {onBack && <Button appearance="text" label={t('common.back')} onPress={onBack} />}
      </TitleRow>
      <ProgressTrack label={label} value={stepIndex + 1} max={stepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
