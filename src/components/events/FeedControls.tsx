import type { FeedItem } from '@/domain/events/ranking';
import { COUNTIES, COUNTRY_CODE, findCounty } from '@/domain/places/municipalities';
import { sortInSwedishOrder } from '@/domain/text/collation';
import { useMarkAsRead, useUnreadItems } from '@/hooks/events/useUnread';
import { useTranslator } from '@/hooks/useTranslator';

import { SelectField } from '../form/SelectField';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

const OWN_COUNTY_OPTION = 'own';
const REGION_OPTIONS = [
  OWN_COUNTY_OPTION,
  COUNTRY_CODE,
  ...sortInSwedishOrder(COUNTIES, ({ name }) => name).map(({ code }) => code),
];

interface PoliceRegionFieldProps {
  /** Null is the user's own county. */
  regionCode: string | null;
  onChange(regionCode: string | null): void;
}

export function PoliceRegionField({ regionCode, onChange }: PoliceRegionFieldProps) {
  const { t } = useTranslator();
  return (
    <RowCard>
      <SelectField
        label={t('events.feed.policeRegion')}
        options={REGION_OPTIONS}
        value={regionCode ?? OWN_COUNTY_OPTION}
        getOptionLabel={(code) =>
          findCounty(code)?.shortName ??
          t(code === OWN_COUNTY_OPTION ? 'events.feed.ownCounty' : 'events.area.nationwide')
        }
        onChange={(code) => onChange(code === OWN_COUNTY_OPTION ? null : code)}
      />
    </RowCard>
  );
}

export function MarkAllReadButton({ items }: { items: readonly FeedItem[] }) {
  const { t } = useTranslator();
  const unreadItems = useUnreadItems().filter((item) => items.includes(item));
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
