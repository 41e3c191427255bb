import { ApiError } from '../http/apiError';
import { Observable } from '../observable';
import type { AppStatus, Biometrics, PlatformServices } from '../platform';
import type { Session } from '../session/session';
import { getPinDelayMs, MAX_PIN_ATTEMPTS, shouldLock } from './lockRules';

const KEYCHAIN_KEY = 'pin';
const PBKDF2_ITERATION_COUNT = 600_000;

interface PinRecord {
  salt: string;
  hash: string;
  failureCount: number;
  lastFailureTime: number;
  isBiometricsEnabled: boolean;
}

export interface LockState {
  status: 'pin_setup' | 'biometrics_offer' | 'locked' | 'unlocked';
  /** True while the app is not in the foreground. */
  isCovered: boolean;
  remainingAttemptCount: number;
  /** No PIN is checked before this time. */
  nextAttemptTime: number;
  isBiometricsEnabled: boolean;
}

type BiometricsPrompt = Parameters<Biometrics['authenticate']>[0];

export class AppLock {
  readonly state = new Observable<LockState>({
    status: 'pin_setup',
    isCovered: false,
    remainingAttemptCount: MAX_PIN_ATTEMPTS,
    nextAttemptTime: 0,
    isBiometricsEnabled: false,
  });
  private record: PinRecord | null = null;
  private backgroundTime: number | null = null;
  /** Incremented by each lock and reset, which void a PIN that is still being hashed. */
  private generation = 0;

  constructor(
    private readonly services: PlatformServices,
    private readonly session: Pick<Session, 'signOut'>,
  ) {}

  /** Locks a session that was restored at launch. */
  async restore(): Promise<void> {
    const json = await this.services.secureStorage.getItem(KEYCHAIN_KEY);
    this.record = json === null ? null : (JSON.parse(json) as PinRecord);
    await this.lock();
  }

  async reset(): Promise<void> {
    this.generation += 1;
    this.record = null;
    this.updateState({ status: 'pin_setup' });
    await this.services.secureStorage.removeItem(KEYCHAIN_KEY);
  }

  handleAppStatus(status: AppStatus): void {
    const currentTime = this.services.clock.getTime();
    if (status === 'background') this.backgroundTime ??= currentTime;
    if (status === 'active' && this.backgroundTime !== null) {
      if (shouldLock(this.backgroundTime, currentTime)) void this.lock();
      this.backgroundTime = null;
    }
    // Last, so that the cover is never removed before the lock is set.
    this.updateState({ isCovered: status !== 'active' });
  }

  /** Sets or replaces the PIN and unlocks. The first PIN leads to the biometrics offer. */
  async setPin(pin: string): Promise<void> {
    const { biometrics, cryptography } = this.services;
    const { generation } = this;
    const shouldOffer = this.record === null && (await biometrics.getKind()) !== null;
    const salt = cryptography.createRandomHex(16);
    const hash = await cryptography.deriveKey(pin, salt, PBKDF2_ITERATION_COUNT);
    if (generation !== this.generation) throw new ApiError('cancelled');
    await this.saveRecord({
      salt,
      hash,
      failureCount: 0,
      lastFailureTime: 0,
      isBiometricsEnabled: this.record?.isBiometricsEnabled ?? false,
    });
    if (generation !== this.generation) return;
    this.updateState({ status: shouldOffer ? 'biometrics_offer' : 'unlocked' });
  }

  /** Unlocks when `pin` is right. Otherwise counts a failure, and signs out on the last one. */
  async verifyPin(pin: string): Promise<boolean> {
    const { clock, cryptography, secureStorage } = this.services;
    const record = this.record;
    if (!record || clock.getTime() < this.state.getValue().nextAttemptTime) return false;

    // The failure is stored before the check, so that killing the app cannot erase it.
    const failureCount = record.failureCount + 1;
    const failedRecord = { ...record, failureCount, lastFailureTime: clock.getTime() };
    await secureStorage.setItem(KEYCHAIN_KEY, JSON.stringify(failedRecord));
    const hash = await cryptography.deriveKey(pin, record.salt, PBKDF2_ITERATION_COUNT);
    if (this.record === null) return false;
    if (hash === record.hash) {
      await this.unlock();
      return true;
    }
    this.record = failedRecord;
    this.updateState();
    if (failureCount >= MAX_PIN_ATTEMPTS) await this.session.signOut('pin_attempts');
    return false;
  }

  async unlockWithBiometrics(prompt: BiometricsPrompt): Promise<void> {
    if (!this.record?.isBiometricsEnabled) return;
    if (await this.services.biometrics.authenticate(prompt)) await this.unlock();
  }

  /** Resolves with false, and leaves biometrics off, when the user does not pass `prompt`. */
  async enableBiometrics(prompt: BiometricsPrompt): Promise<boolean> {
    await this.services.biometrics.enroll();
    const isBiometricsEnabled = await this.services.biometrics.authenticate(prompt);
    await this.updateRecord({ isBiometricsEnabled });
    return isBiometricsEnabled;
  }

  async disableBiometrics(): Promise<void> {
    await this.updateRecord({ isBiometricsEnabled: false });
    await this.services.biometrics.unenroll();
  }

  closeBiometricsOffer(): void {
    if (this.state.getValue().status === 'biometrics_offer') {
      this.updateState({ status: 'unlocked' });
    }
  }

  private async lock(): Promise<void> {
    this.generation += 1;
    // With no PIN yet, whoever holds the phone could choose one: ask for the password again.
    if (!this.record) return this.session.signOut('expired');
    if (this.record.failureCount >= MAX_PIN_ATTEMPTS) return this.session.signOut('pin_attempts');
    // A clock moved backwards restarts the delay instead of extending it.
    const lastFailureTime = Math.min(this.record.lastFailureTime, this.services.clock.getTime());
    this.record = { ...this.record, lastFailureTime };
    this.updateState({ status: 'locked' });
  }

  private async unlock(): Promise<void> {
    await this.updateRecord({ failureCount: 0, lastFailureTime: 0 });
    if (this.record) this.updateState({ status: 'unlocked' });
  }

  private async updateRecord(changes: Partial<PinRecord>): Promise<void> {
    if (this.record) await this.saveRecord({ ...this.record, ...changes });
  }

  private async saveRecord(record: PinRecord): Promise<void> {
    this.record = record;
    await this.services.secureStorage.setItem(KEYCHAIN_KEY, JSON.stringify(record));
    this.updateState();
  }

  private updateState(changes: Partial<LockState> = {}): void {
    const {
      failureCount = 0,
      lastFailureTime = 0,
      isBiometricsEnabled = false,
    } = this.record ?? {};
    const delayMs = getPinDelayMs(failureCount);
    this.state.setValue({
      ...this.state.getValue(),
      remainingAttemptCount: MAX_PIN_ATTEMPTS - failureCount,
      nextAttemptTime: delayMs > 0 ? lastFailureTime + delayMs : 0,
      isBiometricsEnabled,
      ...changes,
    });
  }
}
