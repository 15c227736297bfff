import { toPhoneUrl } from '@/domain/text/phoneUrl';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import type { Tone } from '@/theme/colors';

import { ListRow } from './ListRow';

interface PhoneNumberRowProps {
  number: string;
  purpose: string;
  tone?: Tone;
}

export function PhoneNumberRow({ number, purpose, tone }: PhoneNumberRowProps) {
  const { t } = useTranslator();
  const { openUrl } = useServices();
  return (
    <ListRow
      icon="call"
      tone={tone}
      title={t('common.callNumber', { number })}
      subtitle={purpose}
      onPress={() => openUrl(toPhoneUrl(number))}
    />
  );
}

export function EmergencyNumberRow() {
  const { t } = useTranslator();
  return <PhoneNumberRow number="112" purpose={t('common.emergencyNumber')} tone="extreme" />;
}

export function InformationNumberRow() {
  const { t } = useTranslator();
  return <PhoneNumberRow number="113 13" purpose={t('common.informationNumber')} />;
}
