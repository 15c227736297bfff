import { StackScreen } from '@/components/layout/ScrollScreen';
import { AdviceCard } from '@/components/prepare/AdviceCards';
import { PageHeader } from '@/components/prepare/PageHeader';
import { SIGNALS_ICON } from '@/components/prepare/prepareIcons';
import { SignalCard } from '@/components/prepare/SignalCard';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { SIGNALS, SIREN_ADVICE } from '@/content/signals';
import { getNextSirenTestDate } from '@/domain/prepare/sirens';
import { useClockValue } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { formatCalendarDate } from '@/i18n/prepare/prepareText';

export function SignalsScreen() {
  const { t, language } = useTranslator();
  const date = formatCalendarDate(useClockValue(getNextSirenTestDate), language);
  return (
    <StackScreen>
      <PageHeader icon={SIGNALS_ICON} title={t('prepare.signals.title')} />
      {SIGNALS.map((signal) => (
        <SignalCard key={signal.id} signal={signal} />
      ))}
      <Typography variant="caption" isMuted>
        {t('prepare.signals.scaleNote')}
      </Typography>
      <Notice
        tone="neutral"
        icon="calendar"
        title={t('prepare.signals.nextTest')}
        text={t('prepare.signals.nextTestTime', { date })}
      />
      <AdviceCard advice={SIREN_ADVICE} />
    </StackScreen>
  );
}
