import { EMERGENCY_NUMBER, PHONE_NUMBERS } from '@/content/phoneNumbers';
import { useTranslator } from '@/hooks/useTranslator';

import { EmergencyRow } from './EmergencyRow';
import { RowCard } from '../ui/Card';
import { PhoneNumberRow } from '../ui/PhoneNumberRow';

export function PhoneNumbers() {
  const { language } = useTranslator();
  return (
    <RowCard>
      {PHONE_NUMBERS.map(({ number, purpose }) =>
        number === EMERGENCY_NUMBER ? (
          <EmergencyRow key={number} />
        ) : (
          <PhoneNumberRow key={number} number={number} purpose={purpose[language]} />
        ),
      )}
    </RowCard>
  );
}
