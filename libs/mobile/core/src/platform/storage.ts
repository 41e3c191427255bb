/** The platform keystore. Values never leave the device and are excluded from backups. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  getKeys(): string[];
  clear(): void;
}

export interface KeyValueStorage {
  /** Opens the store `id`, encrypted with `encryptionKey` (32 ASCII characters) when one is given. */
  openStore(id: string, encryptionKey?: string): KeyValueStore;
}

export interface Cryptography {
  createRandomHex(byteCount: number): string;
  /** PBKDF2-HMAC-SHA256 of `secret`, 32 bytes, as hex. */
  deriveKey(secret: string, saltHex: string, iterationCount: number): Promise<string>;
}
