import { COUNTIES, COUNTRY_CODE, findCounty } from '@/domain/places/municipalities';
import { sortInSwedishOrder } from '@/domain/text/collation';
import { usePoliceRegion } from '@/hooks/events/usePoliceRegion';
import { useMarkAsRead, useUnreadItems } from '@/hooks/events/useUnread';
import { useTranslator } from '@/hooks/useTranslator';

import { SelectField } from '../form/SelectField';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

const REGION_CODES = [
  COUNTRY_CODE,
  ...sortInSwedishOrder(COUNTIES, ({ name }) => name).map(({ code }) => code),
];

export function PoliceRegionField() {
  const { t } = useTranslator();
  const { region, setRegion } = usePoliceRegion();
  return (
    <RowCard>
      <SelectField
        label={t('events.feed.policeRegion')}
        options={REGION_CODES}
        value={region}
        getOptionLabel={(code) => findCounty(code)?.shortName ?? t('events.area.nationwide')}
        onChange={setRegion}
      />
    </RowCard>
  );
}

export function MarkAllReadButton() {
  const { t } = useTranslator();
  const unreadItems = useUnreadItems();
  const markAsRead = useMarkAsRead();
  if (unreadItems.length === 0) return null;
  return (
    <Button
      appearance="text"
      label={t('events.feed.markAllRead')}
      onPress={() => markAsRead(unreadItems)}
    />
  );
}
