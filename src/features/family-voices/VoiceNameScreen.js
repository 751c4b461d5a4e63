import {useState} from 'react';
import {Keyboard} from 'react-native';

import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import {
  MAX_VOICE_NAME_LENGTH,
  resolveVoiceName,
} from '../../domain/familyVoices';
import {useAppStore} from '../../store/AppContext';

const SUGGESTED_NAMES = ['Teta', 'Giddo', 'Mama', 'Baba'];

export default function VoiceNameScreen({navigation}) {
  const recordings = useAppStore(state => state.recordings);
  const [typedName, setTypedName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const voiceName = resolveVoiceName(recordings, typedName);

  function submitName() {
    setIsSubmitted(true);
    if (voiceName) {
      Keyboard.dismiss();
      navigation.navigate('FamilyVoiceLessons', {voiceName});
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Whose voice?" onBack={navigation.goBack} />}
      footer={<Button label="Continue" onPress={submitName} />}>
      <TextField
        label="Their name"
        placeholder="What you call them"
        hint="You’ll see it beside each word they record."
        error={isSubmitted && !voiceName ? 'Type a name first.' : undefined}
        autoCapitalize="words"
        enterKeyHint="next"
        maxLength={MAX_VOICE_NAME_LENGTH}
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
      />
      <ChipGroup
        label="Suggested names"
        options={SUGGESTED_NAMES.map(name => ({value: name, label: name}))}
        value={voiceName}
        onChange={setTypedName}
      />
    </Screen>
  );
}
