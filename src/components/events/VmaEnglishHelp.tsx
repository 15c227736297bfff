import { StyleSheet, View } from 'react-native';

import type { Event } from '@/domain/events/event';
import { translateStandardInstruction } from '@/domain/events/standardInstructions';
import { parseVmaMessage } from '@/domain/events/vmaMessage';
import type { Translator } from '@/i18n/translator';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Typography } from '../ui/Typography';
import { WholeWordText } from '../ui/WholeWordText';

interface EnglishHelp {
  explanation: string;
  translationLabel: string | null;
  translation: string | null;
}

/** For an English reader of a real VMA that has only Swedish text. Otherwise null. */
export function getEnglishHelp(event: Event, { t, language }: Translator): EnglishHelp | null {
  const isSwedishOnly = event.english === null && (event.headline !== '' || event.body !== '');
  if (event.kind !== 'vma' || event.isTest || language !== 'en' || !isSwedishOnly) return null;
  const translation = translateStandardInstruction(parseVmaMessage(event));
  return {
    explanation: t('events.englishHelp.explanation'),
    translationLabel: translation && t('events.englishHelp.translationLabel'),
    translation,
  };
}

export function VmaEnglishHelp({
  help,
  isSelectable,
}: {
  help: EnglishHelp;
  isSelectable?: boolean;
}) {
  return (
    <View style={[styles.help, { backgroundColor: useColors().card }]}>
      <Typography variant="label" selectable={isSelectable}>
        {help.explanation}
      </Typography>
      {help.translation && (
        <View>
          <Typography variant="caption" isMuted>
            {help.translationLabel}
          </Typography>
          <WholeWordText variant="subheading" selectable={isSelectable}>
            {help.translation}
          </WholeWordText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  help: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
});
