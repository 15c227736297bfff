import { useNavigation } from '@react-navigation/native';

import { StepLayout } from '@/components/onboarding/StepLayout';
import { StepProgress } from '@/components/onboarding/StepProgress';
import {
  CareFields,
  FireFields,
  HomeFields,
  PeopleFields,
  useAnswer,
} from '@/components/prepare/HouseholdFields';
import { useSteps } from '@/hooks/useSteps';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';

const STEPS = [
  { name: 'people', icon: 'people', Fields: PeopleFields },
  { name: 'home', icon: 'home', Fields: HomeFields },
  { name: 'care', icon: 'medkit', Fields: CareFields },
  { name: 'fire', icon: 'flame', Fields: FireFields },
] as const;

export function HouseholdQuestionsScreen() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const [, setIsOffered] = useSetting('offersHouseholdQuestions');
  const [, setIsConfirmed] = useAnswer('isConfirmed');
  const { stepIndex, showNextStep, showPreviousStep } = useSteps();
  const { name, icon, Fields } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  function leaveStep() {
    if (!isLastStep) return showNextStep();
    setIsOffered(false);
    navigation.goBack();
  }

  function confirmStep() {
    if (name === 'people') setIsConfirmed(true);
    leaveStep();
  }

  return (
    <>
      <StepProgress
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={stepIndex > 0 ? showPreviousStep : navigation.goBack}
      />
      <StepLayout
        key={name}
        icon={icon}
        title={t(`prepare.questions.titles.${name}`)}
        text={t(`prepare.questions.reasons.${name}`)}
        mainAction={{
          label: t(isLastStep ? 'common.done' : 'prepare.questions.next'),
          onPress: confirmStep,
        }}
        skipAction={{ label: t('onboarding.skip'), onPress: leaveStep }}
      >
        <Fields />
      </StepLayout>
    </>
  );
}
