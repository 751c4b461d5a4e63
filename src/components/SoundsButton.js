import {useState} from 'react';

import IconButton from './IconButton';
import SoundsSheet from './SoundsSheet';

/**
 * The "?" that opens the sounds of an utterance. Other props go to IconButton.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 */
export default function SoundsButton({utterance, ...buttonProps}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="help"
        color="link"
        label={`How to say ${utterance.romanized}`}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      {isSheetVisible && (
        <SoundsSheet
          utterance={utterance}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
