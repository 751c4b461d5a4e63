import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

/** @param {Record<string, string>} textsByLabel */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
}
