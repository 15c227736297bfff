import { StyleSheet, View } from 'react-native';

import { ADVICE_SECTIONS, type AdviceId } from '@/content/advice';
import { ADVICE_PAGES } from '@/content/pages';
import type { Advice } from '@/content/types';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { AdviceCredit } from './AdviceCredit';
import { AdvicePoints } from './AdvicePoints';
import { FlameWarning } from './FlameWarning';
import { AccordionCard } from '../ui/AccordionCard';
import { Card, Divider } from '../ui/Card';
import { PhoneNumberRow } from '../ui/PhoneNumberRow';
import { WebLinkRow } from '../ui/WebLinkRow';

function AdviceBody({ advice }: { advice: Advice }) {
  const { language } = useTranslator();
  const { points, isOrdered, phoneNumbers, links, hasFlameWarning } = advice;
  return (
    <>
      <AdvicePoints points={points} isOrdered={isOrdered} />
      {(phoneNumbers || links) && (
        <View>
          {phoneNumbers?.map(({ number, purpose }) => (
            <PhoneNumberRow key={number} number={number} purpose={purpose[language]} />
          ))}
          {links?.map(({ page, title, languageNames }) => (
            <WebLinkRow
              key={page}
              url={ADVICE_PAGES[page][language]}
              title={title[language]}
              subtitle={languageNames}
            />
          ))}
        </View>
      )}
      {hasFlameWarning && <FlameWarning />}
      <Divider />
      <AdviceCredit advice={advice} />
    </>
  );
}

export function AdviceCard({ advice }: { advice: Advice }) {
  return (
    <Card style={styles.card}>
      <AdviceBody advice={advice} />
    </Card>
  );
}

export function AdviceAccordions({ adviceIds }: { adviceIds: readonly AdviceId[] }) {
  const { language } = useTranslator();
  return adviceIds.map((adviceId) => {
    const section = ADVICE_SECTIONS[adviceId];
    return (
      <AccordionCard key={adviceId} icon={section.icon} title={section.title[language]}>
        <AdviceBody advice={section} />
      </AccordionCard>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingBottom: SPACE.xs },
});
