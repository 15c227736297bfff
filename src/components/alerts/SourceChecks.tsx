import { SOURCE_IDS } from '@/domain/events/event';
import { getErrorCode, getSourceHealth } from '@/domain/status/sourceHealth';
import { joinSentences } from '@/domain/text/normalization';
import { useRefresh } from '@/hooks/events/useRefresh';
import { useSourceStatuses } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describeLastCheck } from '@/i18n/coverageText';

import { CheckResultRow } from './CheckResultRow';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';

export function SourceChecks() {
  const translator = useTranslator();
  const { t } = translator;
  const statuses = useSourceStatuses();
  const now = useNow();
  const { isRefreshing, refreshSources } = useRefresh();
  const actionLabel = t(isRefreshing ? 'status.checking' : 'alerts.selfCheck.checkNow');

  return (
    <Section
      title={t('alerts.selfCheck.sources')}
      action={{ label: actionLabel, onPress: refreshSources }}
    >
      <RowCard>
        {SOURCE_IDS.map((sourceId) => {
          const status = statuses[sourceId];
          const errorCode = getErrorCode(status);
          return (
            <CheckResultRow
              key={sourceId}
              title={t(`status.sources.${sourceId}`)}
              isPassed={getSourceHealth(sourceId, status, now) === 'fresh'}
              text={joinSentences([
                describeLastCheck(status.fetchedAt, now, translator),
                errorCode && t(`status.errors.${errorCode}`),
              ])}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
