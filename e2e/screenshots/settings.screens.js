import {expect, test} from '../support';
import {fillFields, getRow} from '../support/accountSteps';
import {getButton} from '../support/lessonSteps';

test('Settings, About and the reset', async ({app, page, captureScreen}) => {
  await app.open({
    progress: {doneLessonCount: 1, settings: {speakerForm: 'woman'}},
  });
  await getButton(page, 'Settings').click();
  await getRow(page, 'Daily reminder', 'switch').click();
  await expect(page.getByLabel('Reminder time')).toBeVisible();
  await captureScreen('settings');

  await getButton(page, 'About Bolbol').click();
  await captureScreen('about');
  await getButton(page, 'Back').click();

  await getButton(page, 'Reset all progress').click();
  await fillFields(page, {'Type RESET to confirm': 'RESET'});
  await captureScreen('reset-all-progress');
});

test('a reminder without permission', async ({app, page, captureScreen}) => {
  await app.open({
    progress: {settings: {reminderOn: true}},
  });
  await getButton(page, 'Settings').click();
  await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
  await captureScreen('settings-permissions');
});

test('denied permissions', async ({app, page, captureScreen}) => {
  await app.open({progress: {}, microphone: 'denied'});
  await page.evaluate(async () => {
    const {audioRecorder, notifications} = window.previewAdapters;
    notifications.setPromptAnswer('denied');
    await audioRecorder.requestPermission();
    // The app reads the permissions again when it returns to the foreground.
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await getButton(page, 'Settings').click();
  await getRow(page, 'Daily reminder', 'switch').click();
  await expect(getButton(page, 'Open phone settings')).toHaveCount(2);
  await getButton(page, 'Open phone settings').last().scrollIntoViewIfNeeded();
  await captureScreen('settings-permissions-denied');
});
