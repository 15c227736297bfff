import type { ShelterRegister } from '@/domain/shelters/register';
import { useShelterState } from '@/hooks/shelters/useShelters';
import { useIsOnline } from '@/hooks/useQueryEnvironment';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { formatDate } from '@/i18n/timeFormat';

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

export function RegisterDate({ register }: { register: ShelterRegister }) {
  const { t, language } = useTranslator();
  return (
    <Typography variant="caption" isMuted>
      {t('shelters.dataDate', { date: formatDate(register.dataTime, language) })}
    </Typography>
  );
}
