import { EMERGENCY_NUMBER, PHONE_NUMBERS } from '@/content/phoneNumbers';
import { useTranslator } from '@/hooks/useTranslator';

import { RowCard } from '../ui/Card';
import { PhoneNumberRow } from '../ui/PhoneNumberRow';

export function PhoneNumbers() {
  const { language } = useTranslator();
  return (
    <RowCard>
      {PHONE_NUMBERS.map(({ number, purpose }) => (
        <PhoneNumberRow
          key={number}
          number={number}
          purpose={purpose[language]}
          tone={number === EMERGENCY_NUMBER ? 'extreme' : 'info'}
        />
      ))}
    </RowCard>
  );
}
