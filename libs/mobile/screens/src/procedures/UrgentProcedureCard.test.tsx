import { createTestProcedure, createTestRequirement } from '@liasse/features/testing';
import { pressButton, renderScreen } from '../testing';
import { createProcedureStubs } from './testing';
import { UrgentProcedureCard } from './UrgentProcedureCard';

test('the card names the next step and opens the checklist', async () => {
  const requirements = [createTestRequirement({ reason: 'max_age_exceeded' })];
  const { getCurrentRoute } = await renderScreen(UrgentProcedureCard, {
    destinations: ['Checklist'],
    stubs: createProcedureStubs(createTestProcedure({ requirements })),
  });

  await pressButton(/Add a recent proof of address/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Checklist',
    params: { procedureId: 'procedure-1' },
  });
});
