import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { Language } from '@/domain/text/language';

import type { BackgroundService, NotificationService, PushService } from './alerts/alertServices';
import type { HttpFetch } from './http/httpClient';
import type { MapViewProps } from './map/mapView';
import type { PositionService } from './places/positionService';
import type { FileService } from './storage/fileService';
import type { KeyValueStorage } from './storage/keyValueStorage';

export interface AppConfig {
  version: string;
  trafficApiKey: string | null;
}

export interface Connectivity {
  isOnline: boolean;
  isMetered: boolean;
}

export interface BrowserViewProps {
  url: string;
  onError(): void;
}

/** The picker is open for as long as it is mounted. Dates are in the phone's time zone. */
export interface DatePickerProps {
  label: string;
  language: Language;
  value: Date;
  onChange(date: Date): void;
  /** Called by a picker that closes itself, such as a dialog. */
  onClose(): void;
}

export interface SpeechService {
  /** Resolves when the text has been read or the reading was stopped. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): void;
}

export interface ScreenReaderService {
  announceText(text: string): void;
  focusView(view: View): void;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  text(): Promise<string>;
}

/** Files outside the app, reached through the system's pickers. */
export interface FilePickerService {
  /** Asks where to write a new JSON file. False when the user cancels. */
  saveFile(name: string, text: string): Promise<boolean>;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Everything outside the app. An entry point builds one value of this type. */
export interface Services {
  config: AppConfig;
  fetch: HttpFetch;
  storage: KeyValueStorage;
  files: FileService;
  filePicker: FilePickerService;
  position: PositionService;
  notifications: NotificationService;
  background: BackgroundService;
  speech: SpeechService;
  screenReader: ScreenReaderService;
  /** The released app has none and notifies from its own polls. */
  push?: PushService;
  /** Null when the build has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  BrowserView: ComponentType<BrowserViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** The phone's first language, as a BCP 47 tag. */
  getLanguageTag(): string;
  /** Resolves when text can be drawn. */
  loadFonts(): Promise<void>;
  /** Stops the screen from locking until the returned function is called. */
  keepScreenAwake(): () => void;
  /** One short pulse. */
  vibrateDevice(): void;
  /** Both report the current state too. */
  subscribeToConnectivity(listener: (connectivity: Connectivity) => void): () => void;
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
  shareText(text: string): Promise<void>;
  /** Opens a text message for the user to send. Rejects on a device that cannot send one. */
  composeTextMessage(phoneNumbers: string[], text: string): Promise<void>;
  printHtml(html: string): Promise<void>;
  /** Hands a URL to the system: its browser, dialler or maps app. */
  openUrl(url: string): Promise<void>;
  clearBrowserData(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Applies the theme to what the system draws: keyboard, pickers and the root view. */
  applySystemTheme(theme: 'system' | 'light' | 'dark', backgroundColor: string): void;
}
