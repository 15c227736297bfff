export class TimeoutError extends Error {}

/**
 * Rejects with `TimeoutError` when `timeoutMs` passes without the task finishing or calling
 * `restartTimer`. Any failure aborts the task's signal, and so does `parentSignal`.
 */
export async function runWithTimeout<T>(
  timeoutMs: number,
  task: (signal: AbortSignal, restartTimer: () => void) => Promise<T>,
  parentSignal?: AbortSignal,
): Promise<T> {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  parentSignal?.addEventListener('abort', abortTask);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<T>((resolve, reject) => {
      const restartTimer = () => {
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(new TimeoutError(`No progress within timeoutMs=${timeoutMs}`)),
          timeoutMs,
        );
      };
      restartTimer();
      task(controller.signal, restartTimer).then(resolve, reject);
    });
  } catch (error) {
    abortTask();
    throw error;
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortTask);
  }
}
