import { View } from 'react-native';

import { EVENT_KINDS, type EventKind, SEVERITIES } from '@/domain/events/event';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';

import { PillGroup } from '../form/PillGroup';
import { SwitchRow } from '../form/SwitchRow';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

export function MapFilterSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslator();
  const [filters, setFilters] = useSetting('mapFilters');

  function setKindShown(kind: EventKind, isShown: boolean) {
    const otherKinds = filters.hiddenKinds.filter((hiddenKind) => hiddenKind !== kind);
    setFilters({ ...filters, hiddenKinds: isShown ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <Sheet
      title={t('map.filters')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Typography variant="subheading" role="heading">
        {t('map.minSeverity')}
      </Typography>
      <PillGroup
        role="radio"
        label={t('map.minSeverity')}
        options={SEVERITIES}
        value={filters.minSeverity}
        getOptionLabel={(severity) =>
          severity === 'info' ? t('map.allSeverities') : t(`events.severities.${severity}`)
        }
        onChange={(minSeverity) => setFilters({ ...filters, minSeverity })}
      />
      <View>
        <Typography variant="subheading" role="heading">
          {t('map.layers')}
        </Typography>
        <SwitchRow
          title={t('common.tabs.Shelters')}
          value={filters.showsShelters}
          onChange={(showsShelters) => setFilters({ ...filters, showsShelters })}
        />
        {EVENT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`events.kinds.${kind}`)}
            value={!filters.hiddenKinds.includes(kind)}
            onChange={(isShown) => setKindShown(kind, isShown)}
          />
        ))}
      </View>
    </Sheet>
  );
}
