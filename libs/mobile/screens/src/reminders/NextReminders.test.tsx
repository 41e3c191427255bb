import { createTestTask, getJanuaryInstant } from '@liasse/features/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { NextReminders } from './NextReminders';

it('shows the next three tasks', async () => {
  const items = [20, 14, 31, 12].map((day) =>
    createTestTask({ id: `task-${day}`, title: `Day ${day}`, dueAt: getJanuaryInstant(day) }),
  );
  await renderScreen(NextReminders, { stubs: { 'GET /tasks': { items } } });

  const titles = await screen.findAllByText(/^Day/);

  expect(titles.map(({ children }) => children[0])).toEqual(['Day 12', 'Day 14', 'Day 20']);
});

it('opens the procedure of a deadline', async () => {
  const { getCurrentRoute } = await renderScreen(NextReminders, {
    destinations: ['Checklist'],
    stubs: { 'GET /tasks': { items: [createTestTask({ procedureId: 'procedure-1' })] } },
  });

  await pressButton(/Call the agency/);

  expect(getCurrentRoute()?.params).toEqual({ procedureId: 'procedure-1' });
});
