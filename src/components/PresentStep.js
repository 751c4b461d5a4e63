import {getFormDependency, selectWordForm} from '../domain/wordForms';
import {useAppStore} from '../store/AppContext';
import {useAutoplay, useReferenceClip} from '../store/useAudioPlayback';
import Panel from './Panel';
import SpeakerFormQuestion from './SpeakerFormQuestion';
import StepLayout from './StepLayout';
import useAnnouncement from './useAnnouncement';
import useIsShortScreen from './useIsShortScreen';
import WordPresentation from './WordPresentation';

/**
 * Introduces a word. Before the first word that depends on the speaker, it
 * asks which form the learner uses.
 * @param {object} props
 * @param {import('../domain/types').Word} props.word
 * @param {React.ReactNode} [props.badge] Shown above the word.
 * @param {React.ReactNode} [props.tip] Shown below the card.
 * @param {React.ReactNode} props.footer
 * @param {(form: import('../domain/wordForms').WordForm) => void} [props.onFormChange]
 */
export default function PresentStep({word, ...cardProps}) {
  const speakerForm = useAppStore(state => state.record.settings.speakerForm);
  if (speakerForm === null && getFormDependency(word) === 'speaker') {
    return <SpeakerFormQuestion word={word} />;
  }
  return <PresentCard word={word} speakerForm={speakerForm} {...cardProps} />;
}

function PresentCard({word, speakerForm, badge, tip, footer, onFormChange}) {
  const isShortScreen = useIsShortScreen();
  const {utterance} = selectWordForm(word, speakerForm);
  useAutoplay(useReferenceClip(utterance));
  useAnnouncement(`New word: ${word.english}`);

  return (
    <StepLayout footer={footer}>
      <Panel>
        {badge}
        <WordPresentation
          word={word}
          buttonSize={isShortScreen ? 'medium' : 'large'}
          onFormChange={onFormChange}
        />
      </Panel>
      {tip}
    </StepLayout>
  );
}
