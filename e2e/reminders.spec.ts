import { enterPin, expect, test } from './support';
import type { Device } from './support/device';
import { addTask, getDateFromToday, openReminders } from './support/reminders';

const TITLE = 'Send the meter reading';

async function listScheduledDates(device: Device) {
  const { scheduledNotifications } = await device.getState();
  return scheduledNotifications.map(({ triggerTime }) =>
    new Date(triggerTime).toLocaleString('sv-SE', { timeZone: 'Europe/Paris' }),
  );
}

async function listDeliveredTitles(device: Device) {
  return (await device.getState()).deliveredNotifications.map(({ title }) => title);
}

/** Advances the phone's clock to its first scheduled notification, and returns that one's id. */
async function advanceToFirstNotification(device: Device) {
  await expect.poll(() => listScheduledDates(device)).not.toEqual([]);
  const [{ id = '', triggerTime = 0 } = {}] = (await device.getState()).scheduledNotifications;
  await device.advanceClock(Math.ceil((triggerTime - Date.now()) / 1000));
  return id;
}

test.beforeEach(async ({ page, t, signIn }) => {
  await signIn();
  await openReminders(page, t);
});

test('acceptance 7: a reminder fires 3 days before, and completing the task cancels later ones', async ({
  page,
  t,
  device,
}) => {
  await addTask(page, t, { title: TITLE, dayCount: 5 });
  await expect
    .poll(() => listScheduledDates(device))
    .toEqual([`${getDateFromToday(2)} 09:00:00`, `${getDateFromToday(5)} 09:00:00`]);
  expect(await listDeliveredTitles(device)).toEqual([]);

  await advanceToFirstNotification(device);
  await expect.poll(() => listDeliveredTitles(device)).toEqual([TITLE]);

  await page.getByRole('checkbox', { name: TITLE }).click();
  await expect.poll(() => listScheduledDates(device)).toEqual([]);
});

test('a task created offline survives a restart and is sent on reconnection', async ({
  page,
  t,
  api,
  device,
}) => {
  await expect(page.getByText(t('reminders.empty.title'))).toBeVisible();
  await device.setState({ isOnline: false });
  await addTask(page, t, { title: TITLE, dayCount: 5 });
  await expect.poll(() => listScheduledDates(device)).toHaveLength(2);

  await device.restartApp();
  await enterPin(page);
  await openReminders(page, t);
  const queuedIcon = page.getByRole('img', { name: t('common.queue.waiting') });
  await expect(queuedIcon).toBeVisible();

  await device.setState({ isOnline: true });
  await expect(queuedIcon).toBeHidden();
  expect(await api.getJson('/tasks')).toMatchObject({ items: [{ title: TITLE }] });
});

test('a denied permission shows a banner, and the list still works', async ({
  page,
  t,
  device,
}) => {
  await device.setState({ notificationPromptAnswer: 'denied' });
  await addTask(page, t, { title: TITLE, dayCount: 5 });

  await page.getByRole('button', { name: t('reminders.permission.openSettings') }).click();
  await page.getByRole('checkbox', { name: TITLE }).click();

  await expect(page.getByRole('checkbox', { name: TITLE })).toBeChecked();
  expect((await device.getState()).outputs).toMatchObject([{ kind: 'opened_settings' }]);
});

test('a notification tap opens the task after the lock', async ({ page, t, device }) => {
  await addTask(page, t, { title: TITLE, dayCount: 5 });
  await expect.poll(() => listScheduledDates(device)).toHaveLength(2);
  await device.setState({ appStatus: 'background' });
  const notificationId = await advanceToFirstNotification(device);

  await device.setState({ appStatus: 'active' });
  await device.pressNotification(notificationId);
  await expect(page.getByRole('button', { name: t('lock.forgotPin') })).toBeVisible();
  await expect(page.getByRole('heading', { name: TITLE })).toBeHidden();
  await enterPin(page);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test('a notification tap closes a sheet that was left open', async ({ page, t, device }) => {
  await addTask(page, t, { title: TITLE, dayCount: 5 });
  await page.getByRole('button', { name: `Snooze ${TITLE}` }).click();
  const notificationId = await advanceToFirstNotification(device);

  await device.pressNotification(notificationId);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a snooze to a chosen date moves the notification', async ({ page, t, device }) => {
  await addTask(page, t, { title: TITLE, dayCount: 5 });

  await page
    .getByRole('button', { name: t('reminders.snooze.rowAction', { title: TITLE }) })
    .click();
  await page.getByRole('button', { name: t('reminders.snooze.chooseDate') }).click();
  await page.getByLabel('date picker').fill(getDateFromToday(9));
  await page.getByRole('button', { name: t('common.done') }).click();

  await expect.poll(() => listScheduledDates(device)).toEqual([`${getDateFromToday(9)} 09:00:00`]);
});

test('an identity expiry starts its renewal', async ({ page, t, api }) => {
  const { id } = await api.uploadSpecimen('passport');
  await api.sendJson('PATCH', `/documents/${id}`, { expiresAt: getDateFromToday(100) });

  await page.getByRole('button', { name: /^Passport expires/ }).click();
  await page.getByRole('button', { name: t('reminders.renewal.start') }).click();

  await expect(page.getByRole('heading', { name: 'Passport renewal' })).toBeVisible();
});

test('a task opens its organization, from the list and from Home', async ({ page, t, api }) => {
  const connection = await api.sendJson<{ id: string }>('POST', '/connections', {
    orgId: 'foncia',
  });
  await api.sendJson('POST', '/tasks', { title: TITLE, connectionId: connection.id });
  const taskRow = page.getByRole('button', { name: new RegExp(`^${TITLE}`) });

  await taskRow.click();
  await page.getByRole('button', { name: t('reminders.task.openOrganization') }).click();
  await expect(page.getByRole('heading', { name: 'Foncia' })).toBeVisible();

  await page.getByRole('tab', { name: t('common.tabs.home') }).click();
  await taskRow.click();
  const tasksTab = page.getByRole('tab', { name: t('organizations.sheet.tabs.tasks') });
  await expect(tasksTab).toHaveAttribute('aria-selected', 'true');
});
