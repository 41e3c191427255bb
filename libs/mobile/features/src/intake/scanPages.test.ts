import { getExceededScanLimit, reduceScanDraft } from './scanPages';
import type { ScanAction, ScanDraft } from './scanPages';

function createPage(name: string, sizeBytes = 1) {
  return { file: { key: name, name, sizeBytes }, rotation: 0 };
}

function applyActions(selectedIndex: number, ...actions: ScanAction[]) {
  const pages = ['a', 'b', 'c'].map((name) => createPage(name));
  return actions.reduce(reduceScanDraft, { pages, selectedIndex });
}

/** The pages' names in order, with the selected one in upper case. */
function formatDraft({ pages, selectedIndex }: ScanDraft) {
  return pages
    .map(({ file }, index) => (index === selectedIndex ? file.name.toUpperCase() : file.name))
    .join('');
}

it('appends new pages and selects the first of them', () => {
  const files = [createPage('d').file, createPage('e').file];

  expect(formatDraft(applyActions(0, { type: 'append', files }))).toBe('abcDe');
});

it('rotates only the selected page, clockwise', () => {
  const { pages } = applyActions(1, { type: 'rotate' });

  expect(pages.map(({ rotation }) => rotation)).toEqual([0, 90, 0]);
});

it('returns to no rotation after four turns', () => {
  const { pages } = applyActions(0, ...Array(4).fill({ type: 'rotate' }));

  expect(pages[0]?.rotation).toBe(0);
});

it.each([
  [1, -1, 'Bac'],
  [1, 1, 'acB'],
  [0, -1, 'Abc'],
  [2, 1, 'abC'],
] as const)('moves the page at index %i by %i', (index, offset, expected) => {
  expect(formatDraft(applyActions(index, { type: 'move', offset }))).toBe(expected);
});

it('selects the next page after a removal', () => {
  expect(formatDraft(applyActions(1, { type: 'remove' }))).toBe('aC');
});

it('selects the previous page after the last one is removed', () => {
  expect(formatDraft(applyActions(2, { type: 'remove' }))).toBe('aB');
});

it('restores a removed page at its index', () => {
  const restore = { type: 'restore', page: createPage('b'), index: 1 } as const;

  expect(formatDraft(applyActions(1, { type: 'remove' }, restore))).toBe('aBc');
});

it.each([
  [100, 500_000, null],
  [101, 1, 'page_count'],
  [2, 25_000_001, 'size'],
])('finds that %i pages of %i bytes exceed the limit %s', (pageCount, sizeBytes, expected) => {
  expect(getExceededScanLimit(Array(pageCount).fill(createPage('a', sizeBytes)))).toBe(expected);
});
