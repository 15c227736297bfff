import { isSirenTestUpcoming } from '@/domain/prepare/sirens';
import { useRealVma } from '@/hooks/events/useFeed';
import { useClockValue } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';

import { Notice } from '../ui/Notice';

export function SirenTestNotice() {
  const { t } = useTranslator();
  const hasRealVma = useRealVma() !== undefined;
  if (!useClockValue(isSirenTestUpcoming)) return null;
  return (
    <Notice
      tone="neutral"
      icon="volume-high"
      title={t('home.sirenTest.title')}
      text={t(hasRealVma ? 'home.sirenTest.besideVma' : 'home.sirenTest.text')}
    />
  );
}
