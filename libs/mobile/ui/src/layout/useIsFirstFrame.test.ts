import { act, renderHook } from '@testing-library/react-native';

import { useIsFirstFrame } from './useIsFirstFrame';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['ends at the next animation frame', true, false],
  ['lasts while there is no content', false, true],
])('the first frame %s', async (_description, hasContent, expected) => {
  const { result } = await renderHook(() => useIsFirstFrame(hasContent));

  await act(() => jest.advanceTimersByTime(20));

  expect(result.current).toBe(expected);
});
