import { screen } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { Text } from '../text/Text';
import { CardList } from './CardList';
import { ListRow } from './ListRow';

function renderList(items: string[]) {
  return renderThemed(
    <CardList
      sections={[{ key: '2026', title: '2026', count: items.length, items }]}
      getKey={(title) => title}
      renderItem={(title) => <ListRow title={title} onPress={jest.fn()} />}
      empty={<Text>No documents</Text>}
    />,
  );
}

test('a section is headed by its title and count', async () => {
  await renderList(['Bill', 'Pay slip']);

  expect(screen.getByRole('heading', { name: '2026 · 2' })).toBeOnTheScreen();
});

test('a list whose sections have no items shows its empty content', async () => {
  await renderList([]);

  expect(screen.getByText('No documents')).toBeOnTheScreen();
});

test('a list of 10,000 items mounts fewer than 100 rows', async () => {
  await renderList(Array.from({ length: 10_000 }, (_, index) => `Bill ${index}`));

  expect(screen.getAllByRole('button').length).toBeLessThan(100);
});
