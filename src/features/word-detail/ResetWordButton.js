import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {showToast} from '../../components/AppToast';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import {useAppStore} from '../../store/AppContext';

/**
 * Restarts the schedule of both skills of `word`, after a confirmation.
 * @param {{word: import('../../domain/types').Word}} props
 */
export default function ResetWordButton({word}) {
  const resetWord = useAppStore(state => state.resetWord);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset() {
    setIsConfirming(false);
    await resetWord(word.id);
    showToast({title: 'Word reset', text: 'It comes back in 10 minutes.'});
  }

  return (
    <>
      <Button
        compact
        kind="dangerText"
        label="Reset this word"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <Dialog
        visible={isConfirming}
        tone="error"
        icon="restart"
        title="Reset this word?"
        text={`You’ll lose your progress on “${word.english}”, for both understanding and speaking. It comes back as a new word in 10 minutes.`}
        onClose={() => setIsConfirming(false)}
        actions={<Button kind="danger" label="Reset" onPress={confirmReset} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: 'auto'},
});
