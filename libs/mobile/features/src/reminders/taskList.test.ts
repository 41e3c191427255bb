import { createTestTask, getJanuaryInstant } from '../testing';
import { getOpenTasks, getTaskSectionKey, groupTasks } from './taskList';

const CURRENT_TIME = Date.parse(getJanuaryInstant(11, 15));

it.each([
  ['yesterday evening', { dueAt: getJanuaryInstant(10, 23) }, 'overdue'],
  ['this morning', { dueAt: getJanuaryInstant(11, 9) }, 'thisWeek'],
  ['in 6 days', { dueAt: getJanuaryInstant(17, 23) }, 'thisWeek'],
  ['in 7 days', { dueAt: getJanuaryInstant(18, 0) }, 'later'],
  ['on no date', { dueAt: null }, 'noDate'],
  ['yesterday and done', { dueAt: getJanuaryInstant(10), done: true }, 'done'],
])('classifies a task due %s', (_, values, expected) => {
  expect(getTaskSectionKey(createTestTask(values), CURRENT_TIME)).toBe(expected);
});

it('lists open tasks by date, with undated ones last', () => {
  const tasks = [
    createTestTask({ id: 'undated', dueAt: null }),
    createTestTask({ id: 'saturday', dueAt: getJanuaryInstant(16) }),
    createTestTask({ id: 'done', done: true }),
    createTestTask({ id: 'tuesday', dueAt: getJanuaryInstant(12) }),
  ];

  const ids = getOpenTasks(tasks, CURRENT_TIME).map(({ id }) => id);

  expect(ids).toEqual(['tuesday', 'saturday', 'undated']);
});

it('omits empty sections', () => {
  expect(groupTasks([createTestTask()], CURRENT_TIME).map(({ key }) => key)).toEqual(['thisWeek']);
});
