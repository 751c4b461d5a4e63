import {View} from 'react-native';

import {useAppStore} from '../store/AppContext';
import AppText from './AppText';
import ArabicText from './ArabicText';

/**
 * The Arabic script and the formal equivalent, when the setting is on.
 * @param {object} props
 * @param {import('../domain/types').Utterance} props.utterance
 * @param {string | null} [props.formalEquivalent]
 */
export default function ScriptDetails({utterance, formalEquivalent}) {
  const isShown = useAppStore(state => state.record.settings.showArabicScript);
  if (!isShown) {
    return null;
  }
  return (
    <View>
      <ArabicText>{utterance.arabicScript}</ArabicText>
      {formalEquivalent && (
        <AppText variant="caption" centered>
          Formal Arabic: {formalEquivalent}
        </AppText>
      )}
    </View>
  );
}
