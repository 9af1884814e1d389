import type { KeyValueStorage } from '@/packages/platform/storage';

import { isTransientError } from './api-error';
import { createApiClient, unwrapResponse, type ApiClient, type Transport } from './client';

export interface AuthSession {
  token: string;
  userId: string;
}

const SESSION_KEY = 'auth-session';
const PENDING_REVOCATIONS_KEY = 'pending-revocations';

export async function readAuthSession(storage: KeyValueStorage): Promise<AuthSession | null> {
  return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
}

export function writeAuthSession(storage: KeyValueStorage, session: AuthSession): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Holds the sign-in, and the tokens of sign-outs that have not reached the server yet. */
export class AuthSessionStore {
  private readonly transport: Transport;
  private readonly storage: KeyValueStorage;
  private readonly listeners = new Set<() => void>();
  private session: AuthSession | null = null;
  private api: ApiClient;

  constructor(transport: Transport, storage: KeyValueStorage) {
    this.transport = transport;
    this.storage = storage;
    this.api = this.createAccountClient(undefined);
  }

  /** The signed-in account's client. It changes only when the account does. */
  getApi = (): ApiClient => this.api;

  getToken = (): string | undefined => this.session?.token;

  getUserId = (): string | undefined => this.session?.userId;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async loadSession(): Promise<void> {
    this.setSession(await readAuthSession(this.storage));
  }

  async saveSession(session: AuthSession): Promise<void> {
    this.setSession(session);
    await writeAuthSession(this.storage, session);
  }

  /** Forgets a sign-in that the server has already ended. */
  async clearSession(): Promise<void> {
    this.setSession(null);
    await this.storage.removeItem(SESSION_KEY);
  }

  /** Exchanges the token for one with a later expiry, so that an active user stays signed in. */
  async refreshToken(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const { token } = await unwrapResponse(this.api.POST('/auth/refresh'));
    if (this.session === session) await this.saveSession({ ...session, token });
  }

  /** Signs out at once, online or not. `sendPendingRevocations` tells the server. */
  async signOut(): Promise<void> {
    const token = this.getToken();
    if (!token) return;
    await this.writePendingRevocations([...(await this.readPendingRevocations()), token]);
    await this.clearSession();
  }

  async sendPendingRevocations(): Promise<void> {
    for (const token of await this.readPendingRevocations()) {
      try {
        await unwrapResponse(createApiClient(this.transport, () => token).POST('/auth/sign-out'));
      } catch (error) {
        if (isTransientError(error)) return;
      }
      const pendingTokens = await this.readPendingRevocations();
      await this.writePendingRevocations(pendingTokens.filter((pending) => pending !== token));
    }
  }

  /** A retry or a waiting change can outlive its sign-in, and must not use the next account's token. */
  private createAccountClient(userId: string | undefined): ApiClient {
    return createApiClient(this.transport, () =>
      this.getUserId() === userId ? this.getToken() : undefined,
    );
  }

  private setSession(session: AuthSession | null): void {
    if (session?.userId !== this.getUserId()) this.api = this.createAccountClient(session?.userId);
    this.session = session;
    this.listeners.forEach((listener) => listener());
  }

  private async readPendingRevocations(): Promise<string[]> {
    return JSON.parse((await this.storage.getItem(PENDING_REVOCATIONS_KEY)) ?? '[]');
  }

  private writePendingRevocations(tokens: string[]): Promise<void> {
    return this.storage.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(tokens));
  }
}
