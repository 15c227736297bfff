import Toast from 'react-native-toast-message';

import { SECOND_MS } from '@/domain/time/durations';
import { logError } from '@/services/diagnostics/errorLog';

export interface ToastContent {
  /** Omitted for the general failure message. */
  text?: string;
  onUndo?(): void;
}

const VISIBILITY_MS = 5 * SECOND_MS;
const UNDO_VISIBILITY_MS = 10 * SECOND_MS;

export function showToast(content: ToastContent): void {
  const visibilityTime = content.onUndo ? UNDO_VISIBILITY_MS : VISIBILITY_MS;
  Toast.show({ type: 'message', props: content, visibilityTime });
}

export function hideToast(): void {
  Toast.hide();
}

export function showFailureToast(error: unknown): void {
  logError('Run action', error);
  showToast({});
}
