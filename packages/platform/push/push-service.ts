import type { PushData, PushToken } from '@/packages/api/types';

/** `denied` means that the system no longer prompts, so only its settings can grant it. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Registers the phone with APNs or FCM and returns its token. */
  register(): Promise<PushToken>;
  /** Stops delivery to this phone and removes the alerts already shown. */
  unregister(): Promise<void>;
  /** Reports each token that replaces the registered one. */
  addTokenListener(listener: (token: PushToken) => void): () => void;
  /** Reports each tapped alert, including the one that launched the app. */
  addOpenListener(listener: (data: PushData) => void): () => void;
}
