import type { PushData, PushToken } from '@/packages/api/types';
import type { PushPermission, PushService } from '@/packages/platform/push/push-service';

export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  isRegistered = false;

  private readonly openListeners = new Set<(data: PushData) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.permission = 'granted';
    return this.permission;
  }

  async register(): Promise<PushToken> {
    this.isRegistered = true;
    return { token: 'fake-push-token', platform: 'ios' };
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  addOpenListener(listener: (data: PushData) => void): () => void {
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }
}
