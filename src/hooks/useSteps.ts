import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** The index of the step that a screen shows. Android's Back goes to the previous step. */
export function useSteps() {
  const [stepIndex, setStepIndex] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0 || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );
  return {
    stepIndex,
    showNextStep: () => setStepIndex(stepIndex + 1),
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
