import { Screen } from '@liasse/ui';
import { pressButton, renderScreen } from '../testing';
import { useBackAction } from './useBackAction';
import { useDiscardGuard } from './useDiscardGuard';

function DirtyForm() {
  return <Screen back={useBackAction()}>{useDiscardGuard(true).discardSheet}</Screen>;
}

it.each([
  ['Keep editing', 'Subject'],
  ['Discard', 'Previous'],
])('after %s, the current route is %s', async (answer, expectedRoute) => {
  const { getCurrentRoute } = await renderScreen(DirtyForm);

  await pressButton('Back');
  await pressButton(answer);

  expect(getCurrentRoute()?.name).toBe(expectedRoute);
});
