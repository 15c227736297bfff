import { FLAME_WARNING } from '@/content/flameWarning';
import { ADVICE_SOURCES } from '@/content/sources';
import type { Advice } from '@/content/types';
import { joinSentences } from '@/domain/text/normalization';

import { formatList } from '../listFormat';
import type { Translator } from '../translator';

/** The credit line, which covers the flame warning too. */
export function describeSources(
  { sources, hasFlameWarning }: Advice,
  translator: Translator,
): string {
  const allSources = new Set([...sources, ...(hasFlameWarning ? FLAME_WARNING.sources : [])]);
  const names = [...allSources].map((source) => ADVICE_SOURCES[source][translator.language]);
  return translator.t('prepare.advice.credit', { sources: formatList(names, translator) });
}

/** Numbered steps for a speech engine, which would skip a range's dash and read 112 as a number. */
export function buildStepsSpeech(
  title: string,
  { points, hasFlameWarning }: Pick<Advice, 'points' | 'hasFlameWarning'>,
  { t, language }: Translator,
) {
  const steps = points.flatMap((point, index) => [
    t('prepare.actionCards.step', { number: index + 1 }),
    point[language],
  ]);
  const warnings = hasFlameWarning ? [FLAME_WARNING.title, ...FLAME_WARNING.points] : [];
  const text = joinSentences([title, ...steps, ...warnings.map((warning) => warning[language])])
    .replace(/(\d+)–(\d+)/g, (_range, from: string, to: string) =>
      t('prepare.actionCards.spokenRange', { from, to }),
    )
    .replace(/\b112\b/g, '1 1 2');
  return { text, language };
}
