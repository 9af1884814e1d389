import type { PushData, PushToken } from '@/packages/api/types';
import type { PushPermission, PushService } from '@/packages/platform/push/push-service';

export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptResult: PushPermission = 'granted';
  isRegistered = false;
  settingsOpenCount = 0;

  private token: PushToken = { token: 'fake-push-token', platform: 'ios' };
  private launchData: PushData | undefined;
  private readonly tokenListeners = new Set<(token: PushToken) => void>();
  private readonly openListeners = new Set<(data: PushData) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.permission = this.promptResult;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async register(): Promise<PushToken> {
    this.isRegistered = true;
    return this.token;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  addTokenListener(listener: (token: PushToken) => void): () => void {
    this.tokenListeners.add(listener);
    return () => this.tokenListeners.delete(listener);
  }

  addOpenListener(listener: (data: PushData) => void): () => void {
    if (this.launchData) listener(this.launchData);
    this.launchData = undefined;
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }

  rotateToken(token: string): void {
    this.token = { ...this.token, token };
    this.tokenListeners.forEach((listener) => listener(this.token));
  }

  /** Taps an alert. With no listener yet, it counts as the tap that launches the app. */
  openAlert(data: PushData): void {
    if (this.openListeners.size === 0) this.launchData = data;
    this.openListeners.forEach((listener) => listener(data));
  }
}
