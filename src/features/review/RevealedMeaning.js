import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import FamilyVoiceCredit from '../../components/FamilyVoiceCredit';
import {formatPrompt} from '../../components/formatText';
import Panel from '../../components/Panel';
import PlayButton from '../../components/PlayButton';
import RomanizedText from '../../components/RomanizedText';
import ScriptDetails from '../../components/ScriptDetails';
import StepLayout from '../../components/StepLayout';
import useAnnouncement from '../../components/useAnnouncement';

/** The answer of a recognition item that the learner revealed. */
export default function RevealedMeaning({word, form, footer}) {
  const {utterance} = form;
  const meaning = formatPrompt(word, form);
  useAnnouncement(`It means ${meaning}`);

  return (
    <StepLayout footer={footer}>
      <Panel>
        <Badge icon="ear-hearing" label="You heard" />
        <RomanizedText utterance={utterance} />
        <ScriptDetails
          utterance={utterance}
          formalEquivalent={word.formalEquivalent}
        />
        <AppText role="heading" variant="title" centered>
          {meaning}
        </AppText>
        <PlayButton utterance={utterance} size="medium" />
        <FamilyVoiceCredit utterance={utterance} />
      </Panel>
    </StepLayout>
  );
}
