import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { usePermission } from '@/hooks/usePermission';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import { PLATFORM_KEY } from '@/i18n/platformKey';

import { StepLayout } from './StepLayout';
import { ScreenTitle } from '../layout/ScreenTitle';
import { ScreenFooter } from '../layout/ScrollScreen';
import { MunicipalityPicker } from '../places/MunicipalityPicker';
import { CopyOpener } from '../prepare/CopyOpener';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

interface StepProps {
  onNext(): void;
  onFinish(): void;
}

const WELCOME_TOPICS = [
  { topic: 'official', icon: 'ribbon' },
  { topic: 'account', icon: 'person' },
  { topic: 'location', icon: 'lock-closed' },
] as const;

export function WelcomeStep({ onNext, onFinish }: StepProps) {
  const { t } = useTranslator();
  return (
    <StepLayout
      icon="radio"
      title={t('onboarding.welcome.title')}
      text={t('onboarding.welcome.text')}
      mainAction={{ label: t('onboarding.welcome.action'), onPress: onNext }}
      skipAction={{ label: t('onboarding.skipAll'), onPress: onFinish }}
    >
      <RowCard>
        {WELCOME_TOPICS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`onboarding.welcome.${topic}Title`)}
            subtitle={t(`onboarding.welcome.${topic}Text`)}
          />
        ))}
      </RowCard>
      <CopyOpener restoresSettings />
    </StepLayout>
  );
}

export function LocationStep({ onNext }: StepProps) {
  const { t } = useTranslator();
  const { requestPermission } = usePermission('position');
  return (
    <StepLayout
      icon="navigate"
      title={t('onboarding.location.title')}
      text={t('onboarding.location.text')}
      mainAction={{
        label: t('onboarding.location.action'),
        onPress: () => requestPermission().then(onNext),
      }}
      skipAction={{ label: t('onboarding.skip'), onPress: onNext }}
    >
      <Notice title={t('onboarding.why')} text={t('onboarding.location.why')} />
    </StepLayout>
  );
}

export function NotificationStep({ onNext }: StepProps) {
  const { t } = useTranslator();
  const { requestPermission } = useNotificationPermission();
  return (
    <StepLayout
      icon="notifications"
      title={t('onboarding.notifications.title')}
      text={t('onboarding.notifications.text')}
      mainAction={{
        label: t('alerts.settings.allow'),
        onPress: () => requestPermission().then(onNext),
      }}
      skipAction={{ label: t('onboarding.skip'), onPress: onNext }}
    >
      <Notice
        title={t('onboarding.notifications.limitsTitle')}
        text={`${t(`alerts.platforms.${PLATFORM_KEY}.background`)} ${t('alerts.limits')}`}
      />
    </StepLayout>
  );
}

export function HomeStep({ onFinish }: StepProps) {
  const { t } = useTranslator();
  const [homeCode, setHomeCode] = useSetting('homeMunicipality');
  return (
    <>
      <MunicipalityPicker
        header={
          <>
            <ScreenTitle variant="display">{t('onboarding.home.title')}</ScreenTitle>
            <Typography isMuted>{t('onboarding.home.why')}</Typography>
          </>
        }
        selectedCodes={[homeCode]}
        onSelect={(code) => {
          setHomeCode(code);
          onFinish();
        }}
      />
      <ScreenFooter>
        <Button appearance="text" label={t('onboarding.skip')} onPress={onFinish} />
      </ScreenFooter>
    </>
  );
}
