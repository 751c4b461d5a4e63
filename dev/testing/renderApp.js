import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {createApp} from '../../src/App';
import {createTestDevice} from './testDevice';

// Longer than a transition, and than the period in which a second tap is ignored.
const TAP_INTERVAL_MS = 500;

/** Advances the fake clock, and runs the timers, promises and renders that are due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `device` and waits for its launch. */
export async function launchApp(device) {
  const App = createApp(device.adapters);
  render(<App />);
  await advanceTime(0);
  await advanceTime(0);
}

/** Kills the running app, then launches it again on the same `device`. */
export async function relaunchApp(device) {
  screen.unmount();
  await launchApp(device);
}

/** Launches the app on a new device. It takes the options of `createTestDevice`, and returns the device. */
export async function renderApp(options) {
  const device = createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Presses the control named `name`, then lets half a second pass. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
  await advanceTime(TAP_INTERVAL_MS);
}
