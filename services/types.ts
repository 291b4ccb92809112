import type { Auth, AuthCredential } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType, ReactNode } from 'react';
import type { Position } from '~/domain/geo';
import type { MapViewProps } from './mapView';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface SignInService {
  /** Null when the rider cancels. */
  getCredential(): Promise<AuthCredential | null>;
  forget(): Promise<void>;
}

export type Permission = 'granted' | 'denied' | 'unasked';

export interface Permissible {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<'granted' | 'denied'>;
}

export interface LocationService extends Permissible {
  getPosition(): Promise<Position>;
}

export interface PushMessage {
  spotId: string | null;
  /** The rider tapped it, rather than it merely arriving. */
  opened: boolean;
}

export interface PushService extends Permissible {
  getToken(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}

export interface Reminder {
  at: number;
  title: string;
  body: string;
  spotId: string;
}

export interface ReminderService {
  /** Replaces the one reminder that the phone holds. `at` is on the phone's own clock. */
  set(reminder: Reminder | null): Promise<void>;
}

export interface NetworkService {
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}

export interface CrashLog {
  record(error: unknown): void;
}

export interface PickedFile {
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Empty when the rider cancels. */
  pick(): Promise<PickedFile[]>;
  share(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
}

export interface DeviceService {
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  openLink(url: string): Promise<void>;
  /** Shows a provider's consent page. Gives the address that it returned to, or null if closed. */
  authorize(url: string): Promise<string | null>;
}

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: number;
  timeZone: string;
  onChange(value: number): void;
  /** Draws the control, for a platform whose picker is a dialog. */
  renderButton(open: () => void): ReactNode;
}

/** Everything outside the app. Each entry point hands in its own. */
export interface Services {
  backend: Backend;
  signIn: SignInService;
  location: LocationService;
  push: PushService;
  reminder: ReminderService;
  network: NetworkService;
  crashLog: CrashLog;
  files: FileService;
  device: DeviceService;
  MapView: ComponentType<MapViewProps>;
  MomentPicker: ComponentType<MomentPickerProps>;
}
