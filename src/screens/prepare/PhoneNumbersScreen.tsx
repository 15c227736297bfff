import { StackScreen } from '@/components/layout/ScrollScreen';
import { AdviceAccordions } from '@/components/prepare/AdviceCards';
import { PageHeader } from '@/components/prepare/PageHeader';
import { PhoneNumbers } from '@/components/prepare/PhoneNumbers';
import { useTranslator } from '@/hooks/useTranslator';

export function PhoneNumbersScreen() {
  const { t } = useTranslator();
  return (
    <StackScreen>
      <PageHeader icon="call" title={t('prepare.numbers')} />
      <PhoneNumbers />
      <AdviceAccordions
        adviceIds={['calling-for-help', 'hearing', 'support-lines', 'other-languages']}
      />
    </StackScreen>
  );
}
