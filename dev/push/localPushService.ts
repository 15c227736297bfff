import { DAY_MS } from '@/domain/time/durations';
import { toTimestamp } from '@/domain/time/timestamps';
import type { PushService } from '@/services/alerts/alertServices';
import { type KeyValueStorage, readCachedJson } from '@/services/storage/keyValueStorage';
import { getRandomBytes } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';

const STORAGE_KEY = 'varsko-dev/push-registration';
const MAX_REGISTRATION_AGE_MS = 7 * DAY_MS;

const registrationSchema = z.object({
  installId: z.string(),
  pushToken: z.string(),
  municipality: z.string().nullable(),
  topics: z.array(z.string()),
  lastSyncedAt: z.string(),
});

interface PushMessage {
  topic: string;
  eventId: string;
  headline: string;
  body: string;
  areas: readonly string[];
  time: string;
  isTest: boolean;
}

/** A push service without a server: it stores the registration and delivers messages locally. */
export function createLocalPushService(storage: KeyValueStorage) {
  const handlers = new Set<(message: unknown) => Promise<void>>();
  const readRegistration = () => readCachedJson(storage, STORAGE_KEY, registrationSchema);

  const service: PushService = {
    async register(pushToken, municipality, topics) {
      const stored = await readRegistration();
      const subscription = { pushToken, municipality, topics };
      const isCurrent =
        stored !== null &&
        isEqual(stored, { ...stored, ...subscription }) &&
        Date.now() - Date.parse(stored.lastSyncedAt) <= MAX_REGISTRATION_AGE_MS;
      if (isCurrent) return;

      const installId = stored?.installId ?? createUuid({ random: getRandomBytes(16) });
      const registration = { installId, ...subscription, lastSyncedAt: toTimestamp(Date.now()) };
      await storage.setItem(STORAGE_KEY, JSON.stringify(registration));
    },
    unregister: () => storage.multiRemove([STORAGE_KEY]),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };

  return {
    ...service,
    readRegistration,
    /** Resolves to false when this install does not subscribe to the message's topic. */
    async emitMessage(message: PushMessage): Promise<boolean> {
      if (!(await readRegistration())?.topics.includes(message.topic)) return false;
      await Promise.all([...handlers].map((handler) => handler(message)));
      return true;
    },
  };
}
