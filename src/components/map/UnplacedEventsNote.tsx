import type { FeedItem } from '@/domain/events/ranking';
import { useTranslator } from '@/hooks/useTranslator';

import { MapNote } from './MapNote';
import { Button } from '../ui/Button';

interface UnplacedEventsNoteProps {
  /** Most severe first. */
  items: readonly FeedItem[];
  onShow(): void;
}

/** Counts the events that cannot be drawn, so that an empty map does not pass for calm. */
export function UnplacedEventsNote({ items, onShow }: UnplacedEventsNoteProps) {
  const { t } = useTranslator();
  const [mostSevere] = items;
  if (!mostSevere) return null;

  const severity = t(`events.severities.${mostSevere.event.severity}`).toLowerCase();
  const text = t('map.unplaced', { count: items.length, severity });
  const label = t('map.showUnplaced');
  return (
    <MapNote icon="eye-off-outline" text={text}>
      <Button appearance="text" label={label} spokenLabel={`${label}: ${text}`} onPress={onShow} />
    </MapNote>
  );
}
