import type { Finding } from '@/domain/alerts/selfCheck';
import { useSelfCheck } from '@/hooks/alerts/useSelfCheck';
import { useTranslator } from '@/hooks/useTranslator';
import { PLATFORM_KEY } from '@/i18n/platformKey';

import { FindingRow } from './FindingRow';
import { Section } from '../layout/Section';
import { BannerFrame } from '../status/BannerFrame';
import { RowCard } from '../ui/Card';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

const VERDICT_STYLES = {
  yes: { tone: 'success', icon: 'checkmark' },
  maybe: { tone: 'moderate', icon: 'help' },
  no: { tone: 'severe', icon: 'notifications-off' },
} as const;

export function SelfCheckReport() {
  const { t } = useTranslator();
  const { report, isError, refetch } = useSelfCheck();
  if (isError) {
    const action = { label: t('common.tryAgain'), onPress: refetch };
    return <Notice tone="severe" text={t('alerts.selfCheck.readFailed')} action={action} />;
  }
  if (!report) return <MessageCard icon="sync" text={t('status.checking')} />;

  const { verdict, problems, passes, lastCheckTime } = report;
  const renderFindings = (title: string, findings: readonly Finding[]) =>
    findings.length > 0 && (
      <Section title={title}>
        <RowCard>
          {findings.map((finding) => (
            <FindingRow
              key={`${finding.result}-${finding.channel}`}
              finding={finding}
              lastCheckTime={lastCheckTime}
            />
          ))}
        </RowCard>
      </Section>
    );

  return (
    <>
      <BannerFrame
        {...VERDICT_STYLES[verdict]}
        testID="self-check-verdict"
        title={t(`alerts.selfCheck.verdicts.${verdict}`)}
      >
        <Typography>
          {verdict === 'yes'
            ? t('alerts.selfCheck.noProblems')
            : t('alerts.selfCheck.problemCount', { count: problems.length })}
        </Typography>
      </BannerFrame>
      {renderFindings(t('alerts.selfCheck.failed'), problems)}
      <Notice text={`${t(`alerts.platforms.${PLATFORM_KEY}.background`)} ${t('alerts.limits')}`} />
      {renderFindings(t('alerts.selfCheck.inOrder'), passes)}
    </>
  );
}
