import { screen } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { ProgressRing } from './ProgressRing';

test.each([
  [0.24, 24],
  [1.5, 100],
  [NaN, 0],
])('a progress of %d is exposed as %d percent', async (progress, expected) => {
  await renderThemed(<ProgressRing progress={progress} accessibilityLabel="Storage" />);

  expect(screen.getByRole('progressbar', { name: 'Storage' })).toHaveAccessibilityValue({
    now: expected,
  });
});
