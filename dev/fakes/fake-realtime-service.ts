import type {
  ClientEventName,
  RealtimeEvents,
  RealtimeService,
} from '@/packages/platform/realtime';

interface Subscription {
  name: keyof RealtimeEvents;
  listener: (payload: never) => void;
}

export class FakeRealtimeService implements RealtimeService {
  isConnected = false;
  readonly sentEvents: ClientEventName[] = [];

  private readonly subscriptions = new Set<Subscription>();

  connect(): void {
    this.isConnected = true;
    this.emitServerEvent('connect', undefined);
  }

  disconnect(): void {
    this.isConnected = false;
  }

  addListener(name: Subscription['name'], listener: Subscription['listener']): () => void {
    const subscription = { name, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  sendEvent(name: ClientEventName): void {
    this.sentEvents.push(name);
  }

  emitServerEvent<Name extends keyof RealtimeEvents>(
    name: Name,
    payload: RealtimeEvents[Name],
  ): void {
    if (!this.isConnected) return;
    for (const subscription of this.subscriptions) {
      if (subscription.name === name) subscription.listener(payload as never);
    }
  }
}
