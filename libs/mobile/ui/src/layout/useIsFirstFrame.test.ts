import { act, renderHook } from '@testing-library/react-native';

import { useIsFirstFrame } from './useIsFirstFrame';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderWithKey(contentKey: string | null) {
  return renderHook(useIsFirstFrame, { initialProps: contentKey });
}

function advanceFrame() {
  return act(() => jest.advanceTimersByTime(20));
}

test('the first frame ends at the next animation frame', async () => {
  const { result } = await renderWithKey('bills');
  const initialValue = result.current;

  await advanceFrame();

  expect([initialValue, result.current]).toEqual([true, false]);
});

test.each([
  ['starts a first frame for a new key', 'bills', true],
  ['starts a first frame for content that arrives late', null, true],
  ['starts no first frame for the same key', 'taxes', false],
])('%s', async (_description, initialKey, expected) => {
  const { result, rerender } = await renderWithKey(initialKey);
  await advanceFrame();

  await rerender('taxes');

  expect(result.current).toBe(expected);
});
