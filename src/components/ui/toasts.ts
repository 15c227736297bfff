import { createObservable } from '@/services/async/observable';
import { logError } from '@/services/diagnostics/errorLog';

export interface ToastContent {
  /** Omitted for the general failure message. */
  text?: string;
  onUndo?(): void;
}

/** Kept outside the hosts, so that a toast outlasts the sheet in which it was first shown. */
export const visibleToast = createObservable<ToastContent | null>(null);

export function showToast(content: ToastContent): void {
  visibleToast.set(content);
}

export function hideToast(): void {
  visibleToast.set(null);
}

export function showFailureToast(error: unknown): void {
  logError('Run action', error);
  showToast({});
}
