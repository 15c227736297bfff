import { z } from 'zod/v3';

import { EVENT_KINDS, WEATHER_LEVELS } from '../events/event';

/**
 * How an event reaches one of the user's municipalities. Only `covered` may be called by the
 * user's own name for it. `anywhere` is a VMA for a user who has no area.
 */
const reachSchema = z.object({
  code: z.string(),
  relation: z.enum(['covered', 'nearby', 'uncertain', 'anywhere']),
});

export const notificationRecordSchema = z.object({
  eventId: z.string(),
  /** Orders the stored copy and the copy in the tray. */
  revision: z.number(),
  /** `withdrawn` has no notification: the user no longer asks for it, or another replaces it. */
  state: z.enum(['active', 'movedAway', 'ended', 'withdrawn']),
  kind: z.enum(EVENT_KINDS),
  level: z.enum(WEATHER_LEVELS).nullable(),
  isTest: z.boolean(),
  isUpdate: z.boolean(),
  reaches: z.array(reachSchema),
  /** The event's areas and Swedish text when the user was last told of it. */
  areaCodes: z.array(z.string()),
  areaLabel: z.string(),
  wordingHash: z.string(),
  /** Null until the event has been announced as an alarm. `level` is the highest such level. */
  alarm: z.object({ level: z.enum(WEATHER_LEVELS).nullable() }).nullable(),
  /** Of the notification's title and body. */
  contentHash: z.string(),
});

export type Reach = z.output<typeof reachSchema>;

/** What the user has been told about one event. */
export type NotificationRecord = z.output<typeof notificationRecordSchema>;
