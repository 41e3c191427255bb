import { createFakeDevice } from '../testing';
import { QueryStore } from './queryStore';

const ITEMS = Array.from({ length: 350 }, (_, index) => ({ id: `document-${index + 1}` }));

function createStoredList() {
  const store = createFakeDevice().services.keyValueStorage.openStore('queries');
  new QueryStore(store, '1.0').writeQuery('list', ['documents'], { items: ITEMS, revision: 1 });
  const queryStore = new QueryStore(store, '1.0');
  const { items } = queryStore.readQueries()[0]?.data as { items: typeof ITEMS };
  const writeItems = (newItems: typeof ITEMS) =>
    queryStore.writeQuery('list', ['documents'], { items: newItems, revision: 2 });
  const readData = (appVersion = '1.0') => new QueryStore(store, appVersion).readQueries()[0]?.data;
  return { store, items, writeItems, readData };
}

it('restores a long list in order', () => {
  expect(createStoredList().readData()).toEqual({ items: ITEMS, revision: 1 });
});

it('restores a list that was changed after a restart', () => {
  const { items, writeItems, readData } = createStoredList();
  const newItems = [{ id: 'new' }, ...items.filter(({ id }) => id !== 'document-200')];

  writeItems(newItems);

  expect(readData()).toEqual({ items: newItems, revision: 2 });
});

it('does not rewrite the chunks that an insertion leaves unchanged', () => {
  const { store, items, writeItems } = createStoredList();
  const setString = jest.spyOn(store, 'setString');

  writeItems([{ id: 'new' }, ...items]);

  expect(setString.mock.calls.join()).not.toMatch(/document-150|document-250/);
});

it('removes a replaced chunk', () => {
  const { store, items, writeItems } = createStoredList();
  const keyCount = store.getKeys().length;

  writeItems(items.slice(1));

  expect(store.getKeys()).toHaveLength(keyCount);
});

it('keeps the previous list when a write is interrupted', () => {
  const { store, items, writeItems, readData } = createStoredList();
  const { setString } = store;
  store.setString = (key, value) => {
    if (key === 'list') throw new Error('Interrupted');
    setString(key, value);
  };

  expect(() => writeItems(items.slice(1))).toThrow('Interrupted');

  expect(readData()).toEqual({ items: ITEMS, revision: 1 });
});

it('discards a list that lacks a chunk', () => {
  const { store, readData } = createStoredList();

  store.remove('chunk/1');

  expect(readData()).toBeUndefined();
});

it('removes everything that another app version stored', () => {
  const { store, readData } = createStoredList();

  readData('2.0');

  expect(store.getKeys()).toEqual([]);
});
