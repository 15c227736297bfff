import { useNavigation } from '@react-navigation/native';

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
import { WholeWordText } from '../ui/WholeWordText';

function CannotCheckBanner({ coverage }: { coverage: WarningCoverage }) {
  const translator = useTranslator();
  const { t } = translator;
  const now = useNow();

  const { outage, healthBySource } = coverage;
  const noVmaText = healthBySource.vma === 'fresh' && (
    <WholeWordText variant="label">{t('status.absent.vma')}</WholeWordText>
  );

  if (!outage) {
    return (
      <BannerFrame tone="neutral" icon="sync" title={t('status.checking')}>
        <WholeWordText>{t('status.checkingText')}</WholeWordText>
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
      <WholeWordText>{describeOutage(coverage, now, translator)}</WholeWordText>
      {noVmaText}
      {outage.isProlonged && (
        <WholeWordText variant="subheading">{t('status.listenToRadio')}</WholeWordText>
      )}
    </BannerFrame>
  );
}

function NoAreaBanner() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const action = {
    label: joinSentences([t('status.noArea'), t('status.noAreaText'), t('status.noAreaAction')]),
    onPress: () => navigation.navigate('HomeMunicipality'),
  };
  return (
    <BannerFrame tone="info" icon="location" title={t('status.noArea')} action={action}>
      <WholeWordText>{t('status.noAreaText')}</WholeWordText>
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
      <WholeWordText variant="subheading">
        {localCodes.map(getMunicipalityName).join(', ')}
      </WholeWordText>
      <WholeWordText variant="caption">
        {t('status.calmSources', { publishers, time })}
      </WholeWordText>
    </BannerFrame>
  );
}

export function StatusBanner() {
  const { localCodes } = useUserArea();
  const coverage = useWarningCoverage(localCodes);
  const alerts = useUserAlerts();
  const status = getAreaStatus(alerts, coverage, localCodes.length > 0);

  switch (status.type) {
    case 'alert':
      return <AlertBanner item={status.item} alerts={alerts} coverage={coverage} />;
    case 'cannotCheck':
      return <CannotCheckBanner coverage={coverage} />;
    case 'noArea':
      return <NoAreaBanner />;
    case 'calm':
      return <CalmBanner coverage={coverage} />;
  }
}
