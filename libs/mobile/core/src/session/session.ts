import { getAccount, refreshSession, signIn, signOut } from '@liasse/api-client';
import { ApiError } from '../http/apiError';
import { Observable } from '../observable';
import type { SecureStorage } from '../platform';

const KEYCHAIN_KEY = 'session';

/** Only `requested` discards the account's queued writes and drafts. */
export type SignOutReason = 'requested' | 'expired' | 'pin_attempts' | 'pin_forgotten';

export type SessionState =
  | { status: 'signed_in'; accountId: string; email: string }
  | { status: 'signed_out'; reason: SignOutReason | null };

interface Credentials {
  accountId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

type AuthHeaders = Record<'Authorization', string>;

function createHeaders({ accessToken }: { accessToken: string }): AuthHeaders {
  return { Authorization: `Bearer ${accessToken}` };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export class Session {
  readonly state = new Observable<SessionState>({ status: 'signed_out', reason: null });
  /** One object per sign-in: its identity tells a late response that its session has ended. */
  private credentials: Credentials | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(private readonly secureStorage: SecureStorage) {}

  async restore(): Promise<void> {
    const json = await this.secureStorage.getItem(KEYCHAIN_KEY);
    if (json !== null) this.start(JSON.parse(json) as Credentials);
  }

  async signIn(email: string, password: string): Promise<void> {
    const tokens = await signIn({ email, password });
    const account = await getAccount({ headers: createHeaders(tokens) });
    const credentials = { ...tokens, accountId: account.id, email: account.email };
    await this.secureStorage.setItem(KEYCHAIN_KEY, JSON.stringify(credentials));
    this.start(credentials);
  }

  async signOut(reason: SignOutReason): Promise<void> {
    if (!this.credentials) return;
    const { refreshToken } = this.credentials;
    this.credentials = null;
    this.state.setValue({ status: 'signed_out', reason });
    // Signing out must work offline; a token that was not revoked expires by itself.
    signOut({ refreshToken }).catch(() => undefined);
    await this.secureStorage.removeItem(KEYCHAIN_KEY);
  }

  /** Calls `sendRequest`, and once more after a token refresh if it rejects with a 401. */
  async runAuthorized<Result>(
    sendRequest: (headers: AuthHeaders) => Promise<Result>,
  ): Promise<Result> {
    const credentials = this.credentials;
    if (!credentials) throw new ApiError('unauthorized', 401);
    const sentToken = credentials.accessToken;
    try {
      return await sendRequest(createHeaders(credentials));
    } catch (error) {
      if (!isUnauthorized(error) || this.credentials !== credentials) throw error;
    }
    try {
      if (credentials.accessToken === sentToken) {
        this.pendingRefresh ??= this.refreshCredentials(credentials);
        await this.pendingRefresh;
      }
      return await sendRequest(createHeaders(credentials));
    } catch (error) {
      if (isUnauthorized(error) && this.credentials === credentials) await this.signOut('expired');
      throw error;
    }
  }

  private start(credentials: Credentials): void {
    const { accountId, email } = credentials;
    this.credentials = credentials;
    this.pendingRefresh = null;
    this.state.setValue({ status: 'signed_in', accountId, email });
  }

  private async refreshCredentials(credentials: Credentials): Promise<void> {
    try {
      const tokens = await refreshSession({ refreshToken: credentials.refreshToken });
      if (this.credentials !== credentials) throw new ApiError('unauthorized', 401);
      Object.assign(credentials, tokens);
      await this.secureStorage.setItem(KEYCHAIN_KEY, JSON.stringify(credentials));
    } finally {
      this.pendingRefresh = null;
    }
  }
}
