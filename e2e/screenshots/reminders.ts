import { API_ORIGIN, expect, test } from '../support';
import { addTask, getDateFromToday, openReminders, pickValue } from '../support/reminders';

test('loading, error and empty', async ({ page, t, signIn, captureScreen }) => {
  let releaseResponse = (): void => {};
  const responseDelay = new Promise<void>((resolve) => (releaseResponse = resolve));
  await page.route(`${API_ORIGIN}/tasks`, async (route) => {
    await responseDelay;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await signIn();
  await openReminders(page, t);
  await captureScreen('loading');

  releaseResponse();
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen('error');

  await page.unrouteAll();
  await retryButton.click();
  await expect(page.getByText(t('reminders.empty.title'))).toBeVisible();
  await captureScreen('empty');
});

test('editor', async ({ page, t, signIn, device, captureScreen }) => {
  await device.setState({ notificationPromptAnswer: 'denied' });
  await signIn();
  await openReminders(page, t);
  await page.getByRole('button', { name: t('reminders.add') }).click();
  await captureScreen('editor-new');

  const saveButton = page.getByRole('button', { name: t('common.save') });
  await page.getByRole('radio', { name: t('reminders.kinds.appointment') }).click();
  await saveButton.click();
  await captureScreen('editor-errors');

  await page.getByRole('textbox').fill('Mairie du 11e');
  const value = getDateFromToday(11);
  await pickValue(page, t, { label: t('reminders.task.date'), mode: 'date', value });
  await pickValue(page, t, { label: t('reminders.editor.time'), mode: 'time', value: '09:30' });
  await captureScreen('editor-filled');

  await page.getByRole('button', { name: t('reminders.choices.threeDays') }).click();
  await captureScreen('editor-reminder-choices');

  await page.getByRole('radio', { name: t('reminders.choices.custom') }).click();
  const label = t('reminders.editor.reminderDate');
  await pickValue(page, t, { label, mode: 'date', value: getDateFromToday(9) });
  await captureScreen('editor-custom-reminder');

  await saveButton.click();
  await expect(page.getByText(t('reminders.permission.deniedTitle'))).toBeVisible();
  await captureScreen('permission-denied');
});

test('deleted task', async ({ page, t, api, signIn, captureScreen }) => {
  const title =
    'Mutuelle : renvoyer le formulaire de rattachement signé avec l’attestation de droits';
  const { id } = await api.sendJson<{ id: string }>('POST', '/tasks', { title });
  await signIn();
  await openReminders(page, t);
  await page.getByRole('button', { name: /^Mutuelle/ }).click();
  await captureScreen('task-undated');

  await api.sendRequest(`/tasks/${id}`, { method: 'DELETE' });
  await expect(page.getByText(t('reminders.task.missingTitle'))).toBeVisible();
  await captureScreen('task-deleted');
});

test.describe('demo account', () => {
  test.use({ accountOptions: { scenario: 'demo' } });

  test.beforeEach(async ({ page, t, signIn }) => {
    await signIn();
    await openReminders(page, t);
    await expect(page.getByText(t('reminders.permission.askMessage'))).toBeVisible();
  });

  test('list', async ({ page, t, device, captureScreen }) => {
    await captureScreen('permission-request');

    await page.getByRole('button', { name: t('reminders.permission.allow') }).click();
    await captureScreen('list');

    await page
      .getByRole('button', { name: t('reminders.snooze.rowAction', { title: '' }) })
      .first()
      .click();
    await captureScreen('snooze');

    await page.getByRole('button', { name: t('reminders.snooze.threeDays') }).click();
    await captureScreen('snoozed');

    await device.setState({ isOnline: false });
    await addTask(page, t, { title: 'Mutuelle', dayCount: 2 });
    await captureScreen('offline');

    await page.getByRole('checkbox').nth(2).click();
    await page.getByRole('checkbox', { checked: true }).scrollIntoViewIfNeeded();
    await captureScreen('completed');
  });

  test('Home and organization', async ({ page, t, captureScreen }) => {
    await page.getByRole('tab', { name: t('common.tabs.home') }).click();
    const overdueRow = page.getByRole('button', { name: /MAIF/ });
    await overdueRow.evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await captureScreen('next-reminders');

    await overdueRow.click();
    await expect(page.getByRole('checkbox')).toBeVisible();
    await captureScreen('organization-tasks');
  });

  test('task', async ({ page, t, captureScreen }) => {
    await page.getByRole('button', { name: /MAIF/ }).click();
    await captureScreen('task-overdue');

    await page.getByRole('button', { name: t('reminders.task.edit'), exact: true }).click();
    await captureScreen('editor-existing');

    await page.getByRole('button', { name: /, MAIF$/ }).click();
    await captureScreen('editor-organizations');
  });

  test('procedure and renewal', async ({ page, t, captureScreen }) => {
    await page
      .getByRole('button', { name: /Oberkampf/ })
      .first()
      .click();
    await captureScreen('task-procedure');

    await page.getByRole('button', { name: t('common.delete') }).click();
    await captureScreen('task-delete');

    await page.getByRole('button', { name: t('common.cancel') }).click();
    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: /^(Passport expires|Expiration du passeport)/ }).click();
    await expect(page.getByText(t('reminders.renewal.message'))).toBeVisible();
    await captureScreen('task-renewal');
  });
});
