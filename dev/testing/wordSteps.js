import {fireEvent, screen} from '@testing-library/react-native';
import {buildManifest, createFakeCourse} from '../fakeApi';
import {advanceTime} from './renderApp';

/** Types `query` into the search field of the word list or the Phrasebook. */
export async function searchFor(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(100);
}

/** Returns the romanized text of each mounted word row, top to bottom. */
export function listRowWords() {
  return screen
    .queryAllByLabelText(/^Play /)
    .map(button => button.props.accessibilityLabel.replace('Play ', ''));
}

/** Returns the file name of the clip that started last on `device`. */
export function getLastPlayedFileName(device) {
  return device.adapters.audioPlayer
    .getPlaybacks()
    .at(-1)
    .uri.split('/')
    .at(-1);
}

/** Publishes the fake course without its first unit, and waits for the update. */
export async function removeFirstUnit(device) {
  const units = createFakeCourse().units.slice(1);
  device.api.publishManifest(buildManifest({units, version: 2}));
  await advanceTime(1000);
}
