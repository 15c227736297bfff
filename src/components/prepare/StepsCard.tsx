import { useNavigation } from '@react-navigation/native';
import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ActionCard } from '@/content/cards/types';
import { useSpeech } from '@/hooks/events/useSpeech';
import { useTranslator } from '@/hooks/useTranslator';
import { buildStepsSpeech } from '@/i18n/prepare/adviceText';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AdvicePoints } from './AdvicePoints';
import { TitleRow } from '../layout/TitleRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

interface StepsCardProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  steps: Pick<ActionCard, 'points' | 'hasFlameWarning' | 'nextSteps'>;
  titleRef?: Ref<View>;
}

/** One numbered list of steps, which can be read aloud. */
export function StepsCard({ title, steps, titleRef, onLayout }: StepsCardProps) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t, language } = translator;
  const colors = useColors();
  const { isSpeaking, toggleSpeech } = useSpeech();
  const speechLabel = t(isSpeaking ? 'events.detail.stopReading' : 'events.detail.readAloud');
  const { points, nextSteps } = steps;

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <TitleRow>
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <Typography variant="subheading" color={colors.primary}>
            {title}
          </Typography>
        </View>
        <Button
          appearance="text"
          icon={isSpeaking ? 'stop' : 'volume-high'}
          label={speechLabel}
          spokenLabel={`${speechLabel}: ${title}`}
          onPress={() => toggleSpeech(buildStepsSpeech(title, steps, translator))}
        />
      </TitleRow>
      <AdvicePoints points={points} isOrdered />
      {nextSteps && (
        <Button
          label={nextSteps.label[language]}
          onPress={() =>
            navigation.navigate('ActionCard', { cardId: nextSteps.cardId, part: nextSteps.partId })
          }
          style={styles.nextSteps}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: SPACE.xs },
  nextSteps: { marginTop: SPACE.sm },
});
