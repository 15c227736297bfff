import { getGuideAdvice } from '@/content/guideAdvice';
import type { GuideId } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { selectHousehold } from '@/redux/prepareSelectors';

import { AdviceAccordions } from './AdviceCards';
import { LibraryLink } from './LibraryLink';
import { Section } from '../layout/Section';

export function GuideAdvice({ guideId }: { guideId: GuideId }) {
  const { language } = useTranslator();
  const household = useUserData(selectHousehold);
  return (
    <>
      {getGuideAdvice(guideId, household).map(({ heading, adviceIds }) => (
        <Section key={heading.en} title={heading[language]}>
          <AdviceAccordions adviceIds={adviceIds} />
        </Section>
      ))}
      <LibraryLink />
    </>
  );
}
