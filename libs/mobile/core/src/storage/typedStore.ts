import type { ZodType } from 'zod';
import { Observable } from '../observable';
import type { KeyValueStore } from '../platform';

export interface StorageKey<Value> {
  /** `device` values outlive a sign-out; `account` values are removed by it. */
  scope: 'device' | 'account';
  name: string;
  /** A stored value that fails `schema`, such as one from an older version, reads as the default. */
  schema: ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

export function defineStorageKey<Value>(key: StorageKey<Value>): StorageKey<Value> {
  return key;
}

export class TypedStore {
  private readonly observables = new Map<string, unknown>();

  constructor(private readonly store: KeyValueStore) {}

  getObservable<Value>(key: StorageKey<Value>): Observable<Value> {
    if (!this.observables.has(key.name)) {
      this.observables.set(key.name, new Observable(this.readValue(key)));
    }
    return this.observables.get(key.name) as Observable<Value>;
  }

  getValue<Value>(key: StorageKey<Value>): Value {
    return this.getObservable(key).getValue();
  }

  setValue<Value>(key: StorageKey<Value>, value: Value): void {
    this.store.setString(key.name, JSON.stringify(value));
    this.getObservable(key).setValue(value);
  }

  private readValue<Value>(key: StorageKey<Value>): Value {
    const json = this.store.getString(key.name);
    if (json === undefined) return key.defaultValue;
    const result = key.schema.safeParse(JSON.parse(json));
    return result.success ? result.data : key.defaultValue;
  }
}
