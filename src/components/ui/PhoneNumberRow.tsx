import { toPhoneUrl } from '@/domain/text/phoneUrl';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import type { Tone } from '@/theme/colors';

import { ListRow } from './ListRow';

interface PhoneNumberRowProps {
  number: string;
  purpose: string;
  tone?: Tone;
  testID?: string;
}

export function PhoneNumberRow({ number, purpose, ...rowProps }: PhoneNumberRowProps) {
  const { t } = useTranslator();
  const { openUrl } = useServices();
  return (
    <ListRow
      {...rowProps}
      icon="call"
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
