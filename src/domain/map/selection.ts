import type { EventLayer } from './eventLayer';
import type { FeedItem } from '../events/ranking';
import type { ShelterRegister } from '../shelters/register';
import type { Shelter } from '../shelters/shelter';

export type MapSelection =
  /** Held by id, so that an open card follows their updates. */
  | { type: 'events'; eventIds: ReadonlySet<string> }
  /** `indexes` are valid only in `register`. */
  | { type: 'shelters'; indexes: readonly number[]; register: ShelterRegister }
  /** The events that cannot be drawn. */
  | { type: 'unplaced' };

export interface MapContent {
  eventLayer?: EventLayer;
  register: ShelterRegister | null;
}

/** What `selection` refers to, without anything that has ended or is hidden by a filter. */
export function resolveSelection(
  selection: MapSelection,
  { eventLayer, register }: MapContent,
): readonly (FeedItem | Shelter)[] {
  switch (selection.type) {
    case 'events':
      return eventLayer?.items.filter(({ event }) => selection.eventIds.has(event.id)) ?? [];
    case 'shelters':
      return selection.register === register ? selection.indexes.map(register.getShelter) : [];
    case 'unplaced':
      return eventLayer?.unplacedItems ?? [];
  }
}
