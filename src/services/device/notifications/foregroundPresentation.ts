// While the app is open, the system shows a notification only if a handler allows it within 3 s.
import { setNotificationHandler } from 'expo-notifications';

import { SECOND_MS } from '@/domain/time/durations';

import { runWithTimeout, TimeoutError } from '../../async/timeout';
import { isInForeground } from '../appState';

const CONFIRMATION_TIMEOUT_MS = 5 * SECOND_MS;

const pendingConfirmations = new Map<string, { resolve(): void; reject(error: Error): void }>();

export function allowInForeground(): void {
  setNotificationHandler({
    async handleNotification({ request }) {
      const isQuiet = request.content.data?.isQuiet === true;
      return {
        shouldShowBanner: !isQuiet,
        shouldShowList: true,
        shouldPlaySound: !isQuiet,
        shouldSetBadge: false,
      };
    },
    handleSuccess: (id) => pendingConfirmations.get(id)?.resolve(),
    handleError: (id, error) => pendingConfirmations.get(id)?.reject(error),
  });
}

/** Runs `postNotification`, and rejects if the system then drops notification `id`. */
export async function confirmPresentation(
  id: string,
  postNotification: () => Promise<unknown>,
): Promise<void> {
  if (!isInForeground()) return void (await postNotification());
  const whenHandled = new Promise<void>((resolve, reject) =>
    pendingConfirmations.set(id, { resolve, reject }),
  );
  try {
    await runWithTimeout(CONFIRMATION_TIMEOUT_MS, () =>
      Promise.all([postNotification(), whenHandled]),
    );
  } catch (error) {
    // If the app has left the foreground meanwhile, the system showed it without asking.
    if (!(error instanceof TimeoutError) || isInForeground()) throw error;
  } finally {
    pendingConfirmations.delete(id);
  }
}
