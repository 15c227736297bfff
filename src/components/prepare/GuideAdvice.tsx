import { GUIDE_ADVICE } from '@/content/guideAdvice';
import type { GuideId } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';

import { AdviceAccordions } from './AdviceCards';
import { LibraryLink } from './LibraryLink';
import { Section } from '../layout/Section';

export function GuideAdvice({ guideId }: { guideId: GuideId }) {
  const { language } = useTranslator();
  return (
    <>
      {GUIDE_ADVICE[guideId].map(({ heading, adviceIds }) => (
        <Section key={heading.en} title={heading[language]}>
          <AdviceAccordions adviceIds={adviceIds} />
        </Section>
      ))}
      <LibraryLink />
    </>
  );
}
