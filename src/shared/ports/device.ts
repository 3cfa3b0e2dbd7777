import type {Unsubscribe} from './clock';

export interface Network {
  /** True unless the phone knows that it is offline. */
  isOnline(): boolean;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (foreground: boolean) => void): Unsubscribe;
}

/** Best effort: the system decides whether and when the task runs. */
export interface BackgroundSync {
  register(task: () => Promise<void>): void;
}

export type LocaleSettings = {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
};

export interface DeviceLocale {
  /** Asks the system anew each time, since the user may have travelled. */
  read(): LocaleSettings;
}

export interface Haptics {
  play(feedback: 'success' | 'warning' | 'selection'): void;
}

export interface Clipboard {
  copy(text: string): void;
}

export type Download = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  /** Aborting stops the download, and the share sheet does not open. */
  signal?: AbortSignal;
};

/** Closing the share sheet is not a failure. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /**
   * Streams a reply to a file and offers it if its status is 200.
   * Rejects when no whole reply came.
   */
  shareDownload(download: Download): Promise<{status: number}>;
}

export type SystemScreen =
  'notifications' | 'reminderChannel' | 'exactAlarms' | 'battery';

export interface SystemSettings {
  open(screen: SystemScreen): Promise<void>;
}

export interface Dialler {
  /** Rejects on a device that cannot place calls. */
  dial(phoneNumber: string): Promise<void>;
}
