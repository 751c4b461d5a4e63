import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import useIsShortScreen from '../../components/useIsShortScreen';
import {useAdapters} from '../../store/AppContext';

/** "Try again" and "Sounds right", the end of the "Say it" step. */
export default function ImitationVerdict({onRetry, onAccept}) {
  const {haptics} = useAdapters();
  const hasIcons = !useIsShortScreen();

  function acceptImitation() {
    haptics.signalSuccess();
    onAccept();
  }

  return (
    <ButtonRow minItemWidth={130}>
      <Button
        kind="secondary"
        icon={hasIcons && 'microphone'}
        label="Try again"
        onPress={onRetry}
      />
      <Button
        kind="success"
        icon={hasIcons && 'check-bold'}
        label="Sounds right"
        onPress={acceptImitation}
      />
    </ButtonRow>
  );
}
