import type { PermissionService } from '../permissions';

/** Android channel ids. Users' own channel settings are tied to them, so they never change. */
export type NotificationChannel = 'vma' | 'weather' | 'quiet';

export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The app path that a tap opens, such as `/event/vma-1`. */
  path: string;
}

export interface ScheduledNotification extends AppNotification {
  date: Date;
}

export interface NotificationService extends PermissionService {
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  /** The channels that the user has switched off in system settings. */
  getBlockedChannels(): Promise<NotificationChannel[]>;
  showNotification(notification: AppNotification): Promise<void>;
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
