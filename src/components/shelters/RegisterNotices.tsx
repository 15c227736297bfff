import { useNavigation } from '@react-navigation/native';

import type { ShelterRegister } from '@/domain/shelters/register';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { formatDate } from '@/i18n/timeFormat';

import { MapNote } from '../map/MapNote';
import { MessageCard } from '../ui/MessageCard';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

/** Shown wherever a shelter is, so that nobody goes out into smoke to look for one. */
export function ShelterAdvice() {
  return <Notice text={useTranslator().t('shelters.advice')} />;
}

/** Why there is no register to show yet. */
export function MissingRegister() {
  const { t } = useTranslator();
  const { shelterStore } = useRuntime();
  const { status } = useShelterState();
  const isOnline = useIsOnline();

  if (status === 'loading') return <MessageCard icon="sync" text={t('shelters.loading')} />;
  if (status !== 'failed' && isOnline) {
    return <MessageCard icon="cloud-download-outline" text={t('shelters.downloading')} />;
  }
  const action = { label: t('common.tryAgain'), onPress: shelterStore.refreshIfDue };
  return <Notice tone="moderate" text={t('shelters.downloadFailed')} action={action} />;
}

/** Says what the distances are measured from, when that is not the current position. */
export function OriginNotice() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { origin, centerName, fixTime } = useShelterOrigin();
  if (centerName || fixTime) {
    return (
      <Typography variant="caption">
        {centerName
          ? t('shelters.fromCenter', { municipality: centerName })
          : t('shelters.fromStaleFix', { time: fixTime })}
      </Typography>
    );
  }
  const action = {
    label: t('status.noAreaAction'),
    onPress: () => navigation.navigate('HomeMunicipality'),
  };
  return (
    !origin && (
      <Notice
        tone="neutral"
        icon="location-outline"
        text={t('shelters.noOrigin')}
        action={action}
      />
    )
  );
}

/** The list starts at the position but the map does not, so they can show different shelters. */
export function MapOriginHint() {
  const { t } = useTranslator();
  const { position } = useUserArea();
  return position && <MapNote icon="locate" text={t('shelters.mapHint')} />;
}

export function RegisterDate({ register }: { register: ShelterRegister }) {
  const { t, language } = useTranslator();
  return (
    <Typography variant="caption" isMuted>
      {t('shelters.dataDate', { date: formatDate(register.dataTime, language) })}
    </Typography>
  );
}
