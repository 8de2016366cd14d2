import type {AppNotification} from '@samewhere/contract';
import type {ComponentType} from 'react';

export type Unsubscribe = () => void;

/** Small secrets that never leave the device. An unreadable item is `null`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Android cannot read a value larger than about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  removeItems(keys: readonly string[]): Promise<void>;
}

export type MediaKind = 'photo' | 'video';
export type MediaSource = 'camera' | 'library';

export interface PickMediaOptions {
  kind: MediaKind;
  source: MediaSource;
  /** Maximum file count from the library; the default is 1. */
  selectionLimit?: number;
  /** Stops a recording. A video from the library can be longer. */
  maxDurationSeconds?: number;
}

/**
 * Serializable as JSON, so that a draft can store it. `uri` is valid as an
 * image or video source until the system deletes the temporary file.
 */
export interface PickedFile {
  kind: MediaKind;
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number | null;
  width: number | null;
  height: number | null;
  /** `null` for a photo, and for a video whose duration is unreadable. */
  durationSeconds: number | null;
}

export type PickMediaResult =
  | {status: 'picked'; files: PickedFile[]}
  | {status: 'cancelled'}
  | {status: 'permission_denied'}
  | {status: 'camera_unavailable'};

export interface MediaPicker {
  /** Prompts for permission if necessary. Rejects when the file is unreadable. */
  pickMedia(options: PickMediaOptions): Promise<PickMediaResult>;
  /** Whether the temporary file of a restored draft still exists. */
  isFileAvailable(file: PickedFile): Promise<boolean>;
  /** Builds a multipart body that has `file` in the field `fieldName`. */
  createFormData(fieldName: string, file: PickedFile): Promise<FormData>;
  /** Opens the app's page in the system settings, to reverse a denial. */
  openSettings(): Promise<void>;
}

/**
 * Values are wall-clock strings with no time zone: `2027-03-20` in mode `date`
 * and `18:30` in mode `time`.
 */
export interface DateTimePickerProps {
  visible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** The selection when the picker opens. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface SharedLink {
  url: string;
  /** Subject line, for targets that have one. */
  title: string;
  /** Text that precedes `url`. */
  message?: string;
}

export interface ShareService {
  /** Also resolves when the user dismisses the share sheet. */
  shareLink(link: SharedLink): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name on the first sign-in only. */
  givenName: string | null;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /**
   * `nonce` becomes the identity token's `nonce` claim unchanged, not hashed.
   * Resolves to `null` when the user cancels.
   */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}

export interface CrashReporter {
  /** Reports the error's class and stack frames, without its message. */
  recordError(error: Error): void;
}

export interface LinkService {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links that open the app while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens an `https:` or `mailto:` URL outside the app. */
  openUrl(url: string): Promise<void>;
}

export type PushNotification = AppNotification;
export type PushListener = (notification: PushNotification) => void;
export type PushSource = (listener: PushListener) => Unsubscribe;

export interface PushService {
  /** Starts delivery to the listeners. Repeated calls have no further effect. */
  register(): Promise<void>;
  onNotification(listener: PushListener): Unsubscribe;
}

/** Every device capability, implemented by the entry point that renders `App`. */
export interface Platform {
  /** Origin of the API and the socket, without a trailing slash. */
  serverUrl: string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  mediaPicker: MediaPicker;
  /** Presents itself as a sheet or a dialog while `visible` is true. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  share: ShareService;
  links: LinkService;
  appleSignIn: AppleSignIn;
  crashReporter: CrashReporter;
  /** Applies the app's appearance setting to the keyboard, pickers and other system UI. */
  applyAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** `source` emits the notifications that arrive on the socket. */
  createPushService(source: PushSource): PushService;
}
