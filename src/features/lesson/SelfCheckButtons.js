import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import {useAdapters} from '../../store/AppContext';

/** The self-grade of a lesson's speaking check. `onCheck` receives whether it was correct. */
export default function SelfCheckButtons({onCheck}) {
  const {haptics} = useAdapters();

  function submitCheck(isCorrect) {
    haptics.signalSelection();
    onCheck(isCorrect);
  }

  return (
    <>
      <AppText variant="caption" centered>
        Did you say it right?
      </AppText>
      <ButtonRow minItemWidth={120}>
        <Button
          kind="secondary"
          icon="refresh"
          label="Not yet"
          onPress={() => submitCheck(false)}
        />
        <Button
          kind="success"
          icon="check-bold"
          label="Got it"
          onPress={() => submitCheck(true)}
        />
      </ButtonRow>
    </>
  );
}
