import { StyleSheet, Text, View } from 'react-native';

import type { EventKind } from '@/domain/events/event';
import { isInstruction } from '@/domain/events/vmaMessage';
import type { Language } from '@/domain/text/language';
import { splitSentences } from '@/domain/text/sentences';
import { FONTS } from '@/theme/textStyles';

import { Typography } from '../ui/Typography';

interface BodyProps {
  body: string;
  language: Language;
}

/** One text, so that the whole message can be selected at once. */
function VmaBody({ body, language }: BodyProps) {
  return (
    <Typography variant="lead" language={language} selectable>
      {splitSentences(body).map((sentence, index) =>
        isInstruction(sentence) ? (
          <Text key={index} style={styles.instruction}>
            {sentence}
          </Text>
        ) : (
          sentence
        ),
      )}
    </Typography>
  );
}

export function EventBody({ body, language, kind }: BodyProps & { kind: EventKind }) {
  if (kind === 'vma') return <VmaBody body={body} language={language} />;
  return body.split('\n\n').map((paragraph, index) => {
    // Each paragraph of a weather warning starts with a title line.
    const titleLength = kind === 'weatherWarning' ? paragraph.indexOf('\n') : -1;
    return (
      <View key={index}>
        {titleLength > 0 && (
          <Typography variant="subheading" role="heading" language={language}>
            {paragraph.slice(0, titleLength)}
          </Typography>
        )}
        <Typography variant="lead" language={language} selectable>
          {paragraph.slice(titleLength + 1)}
        </Typography>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  instruction: { fontFamily: FONTS.bold },
});
