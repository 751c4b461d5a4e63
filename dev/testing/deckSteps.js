import {screen} from '@testing-library/react-native';

import {pressControl} from './renderApp';

/** On a deck picker, presses the deck titled `deckTitle`. */
export async function selectDeck(deckTitle) {
  await pressControl(new RegExp(`^${deckTitle},`));
}

/** Returns the ids of the words whose course clip has started on `device`, oldest first. */
export function listPlayedWordIds({adapters, manifest}) {
  return adapters.audioPlayer
    .getPlaybacks()
    .map(
      ({uri}) => manifest.words.find(word => uri.endsWith(word.audioKey))?.id,
    );
}

/** Presses the control named `name` until the deck ends. */
export async function finishDeck(name) {
  while (screen.queryByRole('button', {name})) {
    await pressControl(name);
  }
}
