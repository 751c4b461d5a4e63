import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';

/**
 * The footer of a role-play turn.
 * @param {object} props
 * @param {ReturnType<import('./useReply').default> | null} props.reply Null in
 *   a turn without a line for the learner.
 * @param {string} props.continueLabel
 * @param {() => void} props.onContinue
 */
export default function TurnActions({reply, continueLabel, onContinue}) {
  const isRecording = reply?.recorder.isActive;

  if (reply && !reply.isRevealed) {
    return (
      <Button icon="eye-outline" label="Reveal" onPress={reply.revealLine} />
    );
  }
  return (
    <ButtonRow minItemWidth={130}>
      {reply && !reply.recorder.isDenied && (
        <Button
          kind="secondary"
          icon="microphone"
          label={reply.recording ? 'Try again' : 'Say it'}
          disabled={isRecording}
          onPress={reply.recordLine}
        />
      )}
      <Button
        kind="success"
        label={continueLabel}
        disabled={isRecording}
        onPress={onContinue}
      />
    </ButtonRow>
  );
}
