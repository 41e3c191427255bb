import { createTestProcedure } from '@liasse/features/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../../testing';
import { createProcedureStubs } from '../testing';
import { PowerOfAttorneyScreen } from './PowerOfAttorneyScreen';

const FORM = {
  principalName: 'Camille Martin',
  principalAddress: '',
  proxyName: '',
  itemKind: 'letter',
  trackingNumber: '',
  town: '',
} as const;

function renderForm() {
  return renderScreen(PowerOfAttorneyScreen, {
    params: { procedureId: 'procedure-1' },
    stubs: createProcedureStubs(createTestProcedure({ form: FORM, isFormMissing: true })),
  });
}

test('each empty required field shows its error', async () => {
  await renderForm();

  await pressButton('Save');

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(3);
});

test('the form is saved with the town taken from the address', async () => {
  const { api } = await renderForm();
  const principalAddress = '12 rue des Lilas\n69003 Lyon';

  await fillField('Your address', principalAddress);
  await fillField('Full name of the person collecting it', 'Zoé Petit ');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('PATCH /procedures/procedure-1')[0]?.body).toEqual({
      form: { ...FORM, principalAddress, proxyName: 'Zoé Petit', town: 'Lyon' },
    }),
  );
});

test('leaving with unsaved input asks first', async () => {
  await renderForm();

  await fillField('Full name of the person collecting it', 'Zoé');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
