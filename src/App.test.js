import {render, screen} from '@testing-library/react-native';

import {advanceTime, pressControl} from '../dev/testing/renderApp';
import {createTestDevice} from '../dev/testing/testDevice';
import {createApp} from './App';

test('a second mount of the root sees a write that the first one started', async () => {
  const {adapters} = createTestDevice({record: null});
  const App = createApp(adapters);
  render(<App />);
  await advanceTime(0);
  await advanceTime(0);
  adapters.storage.setWriteDelay(2000);
  await pressControl('Start learning');

  screen.unmount();
  render(<App />);
  await advanceTime(2000);

  expect(screen.getByText('0 due')).toBeOnTheScreen();
});
