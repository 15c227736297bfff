import { ADVICE_GROUPS } from '@/content/advice';
import type { GuideId } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';

import { AdviceAccordions } from './AdviceCards';
import { Section } from '../layout/Section';

export function GuideAdvice({ guideId }: { guideId: GuideId }) {
  const { language } = useTranslator();
  return ADVICE_GROUPS[guideId].map(({ heading, adviceIds }) => (
    <Section key={heading.en} title={heading[language]}>
      <AdviceAccordions adviceIds={adviceIds} />
    </Section>
  ));
}
