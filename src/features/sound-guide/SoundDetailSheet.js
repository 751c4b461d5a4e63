import {View} from 'react-native';

import Divider from '../../components/Divider';
import SectionLabel from '../../components/SectionLabel';
import Sheet from '../../components/Sheet';
import SoundRow from '../../components/SoundRow';
import {listExampleWords} from '../../domain/pronunciation';
import {useAppStore} from '../../store/AppContext';
import ExampleRow from './ExampleRow';

/**
 * One sound's instructions and example words. It is visible while mounted.
 * @param {object} props
 * @param {import('../../domain/sounds').Sound} props.sound
 * @param {() => void} props.onClose
 */
export default function SoundDetailSheet({sound, onClose}) {
  const words = useAppStore(state => state.course.words);
  const exampleWords = listExampleWords(words, sound);
  return (
    <Sheet visible title="How to say it" onClose={onClose}>
      <SoundRow sound={sound} />
      {exampleWords.length > 0 && (
        <>
          <Divider />
          <SectionLabel>Hear it in</SectionLabel>
          <View>
            {exampleWords.map(word => (
              <ExampleRow key={word.id} word={word} />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}
