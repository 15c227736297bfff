import {
  HomeStep,
  LocationStep,
  NotificationStep,
  WelcomeStep,
} from '@/components/onboarding/OnboardingSteps';
import { StepProgress } from '@/components/onboarding/StepProgress';
import { useSteps } from '@/hooks/useSteps';
import { useSetting } from '@/hooks/useUserData';
import { lastMerge } from '@/services/prepare/copyTransfer';

export function OnboardingScreen() {
  const [, setIsOnboarded] = useSetting('isOnboarded');
  const [homeCode] = useSetting('homeMunicipality');
  const [usesLocation] = useSetting('useLocation');
  const { stepIndex, showNextStep, showPreviousStep } = useSteps();
  // A restored copy may have answered some steps already.
  const steps = [
    WelcomeStep,
    ...(usesLocation ? [LocationStep] : []),
    NotificationStep,
    ...(homeCode ? [] : [HomeStep]),
  ];
  const Step = steps[stepIndex] ?? HomeStep;

  function finishOnboarding() {
    // Undoing a restore from here on would undo onboarding too.
    lastMerge.set(null);
    setIsOnboarded(true);
  }

  return (
    <>
      <StepProgress
        stepIndex={stepIndex}
        stepCount={Math.max(steps.length, stepIndex + 1)}
        onBack={stepIndex > 0 ? showPreviousStep : undefined}
      />
      <Step
        onNext={stepIndex + 1 < steps.length ? showNextStep : finishOnboarding}
        onFinish={finishOnboarding}
      />
    </>
  );
}
