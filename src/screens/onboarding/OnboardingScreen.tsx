import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TitleRow } from '@/components/layout/TitleRow';
import {
  HomeStep,
  LocationStep,
  NotificationStep,
  WelcomeStep,
} from '@/components/onboarding/OnboardingSteps';
import { Button } from '@/components/ui/Button';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { Typography } from '@/components/ui/Typography';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import { SPACE } from '@/theme/metrics';

const STEPS = [WelcomeStep, LocationStep, NotificationStep, HomeStep];

export function OnboardingScreen() {
  const { t } = useTranslator();
  const [, setIsOnboarded] = useSetting('isOnboarded');
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? HomeStep;
  const progressLabel = t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length });

  return (
    <>
      <View style={styles.header}>
        <TitleRow>
          <Typography variant="captionStrong" isMuted aria-hidden>
            {progressLabel}
          </Typography>
          {stepIndex > 0 && (
            <Button
              appearance="text"
              label={t('common.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
        </TitleRow>
        <ProgressTrack label={progressLabel} value={stepIndex + 1} max={STEPS.length} />
      </View>
      <Step onNext={() => setStepIndex(stepIndex + 1)} onFinish={() => setIsOnboarded(true)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
