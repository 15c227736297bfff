import { getPublisher, WARNING_SOURCE_IDS } from '@/domain/events/sourcePolicies';
import { getMunicipalityName } from '@/domain/places/municipalities';
import { getAreaStatus } from '@/domain/status/areaStatus';
import { type WarningCoverage } from '@/domain/status/warningCoverage';
import { joinSentences } from '@/domain/text/normalization';
import { useUserAlerts } from '@/hooks/events/useFeed';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useWarningCoverage } from '@/hooks/status/useSourceStatus';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { describeOutage } from '@/i18n/coverageText';
import { formatList } from '@/i18n/listFormat';
import { formatTime } from '@/i18n/timeFormat';

import { AlertBanner } from './AlertBanner';
import { BannerFrame } from './BannerFrame';
import { ActionHint } from '../ui/ActionHint';
import { Typography } from '../ui/Typography';

interface StatusBannerProps {
  onOpenEvent?(eventId: string): void;
  onOpenAlerts?(): void;
  onChooseArea?(): void;
}

function CannotCheckBanner({ coverage }: { coverage: WarningCoverage }) {
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();

  const { outage, healthBySource } = coverage;
  const noVmaText = healthBySource.vma === 'fresh' && (
    <Typography variant="label">{t('status.absent.vma')}</Typography>
  );

  if (!outage) {
    return (
      <BannerFrame tone="neutral" icon="sync" title={t('status.checking')}>
        <Typography>{t('status.checkingText')}</Typography>
        {noVmaText}
      </BannerFrame>
    );
  }
  return (
    <BannerFrame
      tone={outage.isProlonged ? 'moderate' : 'neutral'}
      icon="help"
      title={t('status.cannotCheck')}
    >
      <Typography>{describeOutage(coverage, now, translator)}</Typography>
      {noVmaText}
      {outage.isProlonged && (
        <Typography variant="subheading">{t('status.listenToRadio')}</Typography>
      )}
    </BannerFrame>
  );
}

function NoAreaBanner({ onChooseArea }: Pick<StatusBannerProps, 'onChooseArea'>) {
  const { t } = useTranslator();
  const action = {
    label: joinSentences([t('status.noArea'), t('status.noAreaText'), t('status.noAreaAction')]),
    onPress: () => onChooseArea?.(),
  };
  return (
    <BannerFrame tone="info" icon="location" title={t('status.noArea')} action={action}>
      <Typography>{t('status.noAreaText')}</Typography>
      <ActionHint label={t('status.noAreaAction')} />
    </BannerFrame>
  );
}

function CalmBanner({ coverage }: { coverage: WarningCoverage }) {
  const translator = useTranslator();
  const { t, language } = translator;
  const now = useNow();
  const { localCodes } = useUserArea();
  const publishers = formatList(
    WARNING_SOURCE_IDS.map((id) => getPublisher(id).name),
    translator,
  );
  const time = coverage.checkedAt && formatTime(coverage.checkedAt, now, language);
  return (
    <BannerFrame tone="success" icon="checkmark" title={t('status.calm')}>
      <Typography variant="subheading">{localCodes.map(getMunicipalityName).join(', ')}</Typography>
      <Typography variant="caption">{t('status.calmSources', { publishers, time })}</Typography>
    </BannerFrame>
  );
}

export function StatusBanner({ onOpenEvent, onOpenAlerts, onChooseArea }: StatusBannerProps) {
  const { localCodes } = useUserArea();
  const coverage = useWarningCoverage(localCodes);
  const alerts = useUserAlerts();
  const status = getAreaStatus(alerts, coverage, localCodes.length > 0);

  switch (status.type) {
    case 'alert':
      return (
        <AlertBanner
          item={status.item}
          alerts={alerts}
          coverage={coverage}
          onOpenEvent={onOpenEvent}
          onOpenAlerts={onOpenAlerts}
        />
      );
    case 'cannotCheck':
      return <CannotCheckBanner coverage={coverage} />;
    case 'noArea':
      return <NoAreaBanner onChooseArea={onChooseArea} />;
    case 'calm':
      return <CalmBanner coverage={coverage} />;
  }
}
