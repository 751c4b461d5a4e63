import {createAccountDevice} from './accountBuilders';
import {launchApp, pressControl} from './renderApp';

/** Launches the app on a device of `createAccountDevice`, and returns the device. */
export async function renderAccountApp(options) {
  const device = createAccountDevice(options);
  await launchApp(device);
  return device;
}

/** Like `renderAccountApp`, with one lesson done by default and Settings open. */
export async function renderAccountSettings(options) {
  const device = await renderAccountApp({
    record: {doneLessonCount: 1},
    ...options,
  });
  await pressControl('Settings');
  return device;
}
