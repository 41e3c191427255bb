import type { QueryKey } from '@tanstack/react-query';
import type { KeyValueStore } from '../platform';

const CHUNK_KEY_PREFIX = 'chunk/';
/** One random UUID in 256 ends with it. */
const CHUNK_END_ID_SUFFIX = '00';

type Item = { id?: string };

interface Chunk {
  key: string;
  items: Item[];
}

interface StoredQuery {
  appVersion: string;
  queryKey: QueryKey;
  data: unknown;
  /** The chunks whose items precede `data.items`. */
  chunkKeys?: string[];
}

function isList(data: unknown): data is { items: Item[] } {
  return typeof data === 'object' && data !== null && 'items' in data && Array.isArray(data.items);
}

function hasSameItems({ items }: Chunk, otherItems: Item[]): boolean {
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}

/** Boundaries depend on ids rather than positions, so that an insertion changes one chunk only. */
function splitItems(items: Item[]): { chunkItems: Item[][]; lastItems: Item[] } {
  const chunkItems: Item[][] = [];
  let lastItems: Item[] = [];
  for (const item of items) {
    lastItems.push(item);
    if (!item.id?.endsWith(CHUNK_END_ID_SUFFIX)) continue;
    chunkItems.push(lastItems);
    lastItems = [];
  }
  return { chunkItems, lastItems };
}

/**
 * Stores each query under its own key, and a long `items` list in chunks, so that editing one
 * document does not serialize and encrypt the megabytes of a large library again.
 */
export class QueryStore {
  private readonly chunksByQuery = new Map<string, Chunk[]>();
  private nextChunkNumber = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly appVersion: string,
  ) {}

  /** Must precede any write. Removes other versions' queries, and chunks that no query uses. */
  readQueries(): { queryHash: string; queryKey: QueryKey; data: unknown }[] {
    const storedKeys = new Set(this.store.getKeys());
    const unusedKeys = new Set(storedKeys);
    const queries = [];
    for (const queryHash of storedKeys) {
      if (queryHash.startsWith(CHUNK_KEY_PREFIX)) continue;
      const { appVersion, queryKey, data, chunkKeys = [] } = this.readJson<StoredQuery>(queryHash);
      const isComplete = chunkKeys.every((key) => storedKeys.has(key));
      if (appVersion !== this.appVersion || !isComplete) continue;

      const chunks = chunkKeys.map((key) => ({ key, items: this.readJson<Item[]>(key) }));
      if (isList(data)) data.items = [...chunks.flatMap(({ items }) => items), ...data.items];
      this.chunksByQuery.set(queryHash, chunks);
      [queryHash, ...chunkKeys].forEach((key) => unusedKeys.delete(key));
      queries.push({ queryHash, queryKey, data });
    }
    unusedKeys.forEach((key) => this.store.remove(key));
    return queries;
  }

  /** Undefined `data` removes the query. */
  writeQuery(queryHash: string, queryKey: QueryKey, data: unknown): void {
    const previousChunks = this.chunksByQuery.get(queryHash) ?? [];
    const { chunkItems, lastItems } = splitItems(isList(data) ? data.items : []);
    const chunks = chunkItems.map(
      (items) =>
        previousChunks.find((chunk) => hasSameItems(chunk, items)) ?? this.writeChunk(items),
    );
    const query: StoredQuery = {
      appVersion: this.appVersion,
      queryKey,
      data: isList(data) ? { ...data, items: lastItems } : data,
      chunkKeys: chunks.map(({ key }) => key),
    };
    if (data === undefined) this.store.remove(queryHash);
    else this.store.setString(queryHash, JSON.stringify(query));
    this.chunksByQuery.set(queryHash, chunks);
    previousChunks
      .filter((chunk) => !chunks.includes(chunk))
      .forEach(({ key }) => this.store.remove(key));
  }

  /** Never overwrites a chunk, so that an interrupted write leaves the previous list intact. */
  private writeChunk(items: Item[]): Chunk {
    const storedKeys = this.store.getKeys();
    let key: string;
    do key = CHUNK_KEY_PREFIX + this.nextChunkNumber++;
    while (storedKeys.includes(key));
    this.store.setString(key, JSON.stringify(items));
    return { key, items };
  }

  private readJson<Value>(key: string): Value {
    return JSON.parse(this.store.getString(key) ?? '{}') as Value;
  }
}
