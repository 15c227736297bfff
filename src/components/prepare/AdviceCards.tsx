import { StyleSheet, View } from 'react-native';

import { ADVICE_SECTIONS, type AdviceId } from '@/content/advice';
import { FLAME_WARNING } from '@/content/flameWarning';
import { ADVICE_PAGES } from '@/content/pages';
import { ADVICE_SOURCES } from '@/content/sources';
import type { Advice } from '@/content/types';
import { useTranslator } from '@/hooks/useTranslator';
import { formatList } from '@/i18n/listFormat';
import { SPACE } from '@/theme/metrics';

import { AdvicePoints } from './AdvicePoints';
import { AccordionCard } from '../ui/AccordionCard';
import { Card, Divider } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { WebLinkRow } from '../ui/WebLinkRow';

interface AdviceBodyProps {
  advice: Advice;
  isOrdered?: boolean;
}

function getSiteName(url: string): string {
  return url.replace(/^https:\/\/(?:www\.)?([^/]+).*$/, '$1');
}

/** The points of `advice` with their warning, credit and link. */
function AdviceBody({ advice, isOrdered }: AdviceBodyProps) {
  const translator = useTranslator();
  const { t, language } = translator;
  const url = ADVICE_PAGES[advice.page][language];
  const sources = formatList(
    advice.sources.map((source) => ADVICE_SOURCES[source][language]),
    translator,
  );
  return (
    <>
      <AdvicePoints points={advice.points} isOrdered={isOrdered} />
      {advice.hasFlameWarning && (
        <Notice
          tone="severe"
          icon="flame"
          title={FLAME_WARNING.title[language]}
          text={FLAME_WARNING.full[language]}
        />
      )}
      <Divider />
      <View>
        <Typography variant="caption" isMuted>
          {t('prepare.advice.credit', { sources })}
        </Typography>
        <WebLinkRow url={url} title={t('prepare.advice.readMore', { site: getSiteName(url) })} />
      </View>
    </>
  );
}

export function AdviceCard(props: AdviceBodyProps) {
  return (
    <Card style={styles.card}>
      <AdviceBody {...props} />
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
