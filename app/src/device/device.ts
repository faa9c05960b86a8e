import type { Dimensions } from '@workout/core/model/image';
import type { Language } from '@workout/core/model/language';
import type { WeightUnit } from '@workout/core/model/weight';
import type { Day } from 'date-fns';
import type { ComponentType, Ref } from 'react';
import type { Storage } from './storage';

/** Holds one secret string. */
export interface SecretStore {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags, in order of preference. */
  languageTags: readonly string[];
  /** 0 is Sunday. */
  firstWeekday: Day;
  weightUnit: WeightUnit;
  /** Undefined follows the language. */
  uses24HourClock?: boolean;
}

export interface ScheduledAlert {
  at: number;
  title: string;
  body: string;
}

/** A timer alert appears only while the app is not visible, because a visible app plays its own cue. */
export type AlertChannel = 'timer' | 'reminder';

/** System notifications. */
export interface Alerts {
  /** @param channelName Names `channel` in the system settings. */
  requestPermission: (channel: AlertChannel, channelName: string) => Promise<boolean>;
  /** Replaces all pending alerts of `channel`. */
  scheduleAlerts: (channel: AlertChannel, alerts: readonly ScheduledAlert[]) => Promise<void>;
  /** Reports each tap on an alert, also the one that started the app. Returns a function that unsubscribes. */
  subscribeToTaps?: (listener: (channel: AlertChannel) => void) => () => void;
  /** True if no alert appears once the app is closed. */
  needsOpenApp: boolean;
  /** Present where punctual alerts need a separate system permission. */
  openExactAlarmSettings?: () => Promise<void>;
}

export type SpeechResult = 'done' | 'stopped' | 'no_voice';

export interface Speech {
  speakText: (text: string, language: Language, signal?: AbortSignal) => Promise<SpeechResult>;
}

/** Downloaded files that the system does not purge. */
export interface FileCache {
  listFileNames: () => Promise<string[]>;
  /** Stores the whole file or nothing. */
  downloadFile: (url: string, fileName: string) => Promise<void>;
  getFileUri: (fileName: string) => Promise<string>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface VideoHandle {
  enterFullscreen: () => void;
}

export interface VideoSurfaceProps {
  ref: Ref<VideoHandle>;
  uri: string;
  label: string;
  isPlaying: boolean;
  isMuted: boolean;
  /** Called when the platform refuses to play without a tap. */
  onAutoplayBlocked: () => void;
  onError: () => void;
}

export interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  /** `value` as the member's locale writes it. */
  formattedValue: string;
  colors: { text: string; fill: string };
  onChange: (value: string) => void;
}

/** An upright JPEG without metadata, within the upload limits. */
export interface PreparedImage extends Dimensions {
  base64: string;
}

export type PhotoSource = 'library' | 'camera';

export interface UploadRequest {
  url: string;
  token: string | null;
  image: PreparedImage;
  onProgress?: (fraction: number) => void;
}

export interface Photos {
  /** Rejects if the file is not an image that the platform decodes. */
  pickPhoto: (source: PhotoSource) => Promise<PreparedImage | 'cancelled' | 'denied'>;
  /** Returns a photo that was picked while the system had terminated the app. */
  recoverPhoto?: () => Promise<PreparedImage | undefined>;
  uploadImage: (request: UploadRequest) => Promise<{ status: number; bodyText: string }>;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  text: () => Promise<string>;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string | ReadableStream<Uint8Array>;
}

export interface GoogleButtonProps {
  clientId: string;
  language: Language;
  onIdToken: (idToken: string) => void;
  onError: (error: unknown) => void;
}

export interface Monitor {
  setUserId: (userId: string | undefined) => void;
  reportError: (error: unknown, source: 'render' | 'upload') => void;
}

/** Everything that the app needs from its platform. A capability that a platform lacks is absent. */
export interface Device {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createUuid: () => string;
  openStorage: () => Promise<Storage>;
  secretStore: SecretStore;
  locale: DeviceLocale;
  /** Reports a return to the foreground or to a network. Returns a function that unsubscribes. */
  subscribeToResume: (listener: () => void) => () => void;
  /** Signals a timer event while the app runs, without interrupting the member's music. */
  playTimerCue: () => void;
  playTapFeedback?: () => void;
  /** Returns a function that lets the screen sleep again. */
  keepScreenAwake?: () => () => void;
  /** Makes the platform ask before it closes the app. Returns a function that stops asking. */
  confirmBeforeClose?: () => () => void;
  /** Reports a downloaded release, with a function that restarts the app into it. Returns a function that unsubscribes. */
  subscribeToRelease?: (listener: (restartApp: () => void) => void) => () => void;
  /** Tells screen readers and font selection which language the app shows. */
  declareLanguage?: (language: Language) => void;
  photos: Photos;
  /** Resolves to undefined if the member cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  /** Lets the member keep or send `file`. */
  saveFile: (file: ExportedFile) => Promise<void>;
  /** Returns the geohash of the position, or null without permission. The app never receives coordinates. */
  readLocationCell: (mayAsk: boolean) => Promise<string | null>;
  openAppSettings?: () => void;
  /** Resolves to false if the platform cannot show its share sheet now. Cancelling the sheet is not a failure. */
  openShareSheet: (message: string) => Promise<boolean>;
  copyText?: (text: string) => Promise<void>;
  GoogleButton: ComponentType<GoogleButtonProps>;
  /** Absent without a DSN. */
  monitor?: Monitor;
  alerts?: Alerts;
  speech?: Speech;
  fileCache?: FileCache;
  /** A looping video without controls. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
  TimeField: ComponentType<TimeFieldProps>;
}

/** The entry point adds the parts that reach outside services. */
export type PlatformDevice = Omit<Device, 'GoogleButton' | 'monitor'>;
