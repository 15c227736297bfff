import type { SoundProblem } from '@/domain/alerts/selfCheck';

import type { PermissionService } from '../permissions';

export type NotificationChannel = 'vma' | 'weather' | 'news' | 'quiet';

export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The app path that a tap opens, such as `/event/vma-1`. */
  path: string;
  /** JSON data that `getPresented` returns, also in a later run of the app. */
  record?: unknown;
}

export interface ScheduledNotification extends AppNotification {
  date: Date;
}

export interface NotificationService extends PermissionService {
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** Requires that the channels are configured. */
  findSoundProblems(): Promise<SoundProblem[]>;
  /** Opens the system's settings for `channel`, or for all of the app's notifications. */
  openSettings(channel?: NotificationChannel): Promise<void>;
  /** Rejects unless the system has shown it. */
  showNotification(notification: AppNotification): Promise<void>;
  /** The notifications that are in the tray. */
  getPresented(): Promise<readonly Pick<AppNotification, 'id' | 'record'>[]>;
  dismissNotification(id: string): Promise<void>;
  /** Cancels everything scheduled and schedules `notifications` instead. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (path: string) => void): () => void;
  /** Used only with a `PushService`. */
  getPushToken(): Promise<string>;
  subscribeToPushToken(listener: (token: string) => void): () => void;
}

export interface BackgroundService {
  /** Must run when the bundle loads: the system starts the task with no screen mounted. */
  defineTask(runCheck: () => Promise<{ isSuccess: boolean }>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
  isAllowed(): Promise<boolean>;
}

export interface PushService {
  register(token: string, municipality: string | null, topics: readonly string[]): Promise<void>;
  unregister(): Promise<void>;
  /** Messages are untrusted; see `readPushMessage` for their form. */
  onMessage(handler: (message: unknown) => Promise<void>): () => void;
}
