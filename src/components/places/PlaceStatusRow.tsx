import { mayCoverMunicipality } from '@/domain/events/matching';
import { type FollowedPlace, getPlaceName } from '@/domain/places/userArea';
import { getAreaStatus } from '@/domain/status/areaStatus';
import { useAlerts } from '@/hooks/events/useFeed';
import { useWarningCoverage } from '@/hooks/status/useSourceStatus';
import { useTranslator } from '@/hooks/useTranslator';
import { getDisplayText, getEventLabel } from '@/i18n/eventText';

import { getEventTone } from '../events/EventChips';
import { getEventIcon } from '../events/eventIcons';
import { ListRow } from '../ui/ListRow';

/** A followed place's status, by the same rules as the banner. */
export function PlaceStatusRow({ place, onPress }: { place: FollowedPlace; onPress?(): void }) {
  const translator = useTranslator();
  const { t } = translator;
  const code = place.municipalityCode;
  const coverage = useWarningCoverage([code]);
  const alerts = useAlerts().filter(({ event }) => mayCoverMunicipality(event, code));
  const status = getAreaStatus(alerts, coverage, true);
  const rowProps = { title: getPlaceName(place), onPress };

  if (status.type === 'alert') {
    const { item, otherCount } = status;
    const lines = [
      `${getEventLabel(item.event, translator)}: ${getDisplayText(item.event, translator).headline}`,
      !item.hasStarted && t('events.marks.notStarted'),
      !item.event.areas.includes(code) && t('events.marks.areaUncertain'),
      otherCount > 0 && t('status.otherAlerts', { otherCount }),
      coverage.health === 'unavailable' && t('status.cannotCheck'),
    ];
    const subtitle = lines.filter(Boolean).join('\n');
    return (
      <ListRow
        {...rowProps}
        icon={getEventIcon(item.event)}
        tone={getEventTone(item)}
        subtitle={subtitle}
      />
    );
  }
  if (status.type === 'calm') {
    return (
      <ListRow {...rowProps} icon="checkmark" tone="success" subtitle={t('status.calmPlace')} />
    );
  }
  if (!coverage.outage) {
    return <ListRow {...rowProps} icon="sync" tone="neutral" subtitle={t('status.checking')} />;
  }
  const tone = coverage.outage.isProlonged ? 'moderate' : 'neutral';
  return <ListRow {...rowProps} icon="help" tone={tone} subtitle={t('status.cannotCheck')} />;
}
