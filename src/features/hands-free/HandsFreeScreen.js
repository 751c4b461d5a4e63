import {useReducer} from 'react';

import {formatCount} from '../../components/formatText';
import {
  INITIAL_HANDS_FREE_STATE,
  reduceHandsFreeState,
} from '../../domain/handsFree';
import {DeckCompleteView, EmptyDeckView, useDeckSession} from '../flashcards';
import HandsFreePlayer from './HandsFreePlayer';

/** Route parameters: `deckId` and `isShuffled`. */
export default function HandsFreeScreen({route}) {
  const {title, cards, roundIndex, startNextRound} = useDeckSession(
    route.params,
  );
  if (cards.length === 0) {
    return <EmptyDeckView title={title} />;
  }
  return (
    <HandsFreeRound
      key={roundIndex}
      title={title}
      cards={cards}
      onRestart={startNextRound}
    />
  );
}

function HandsFreeRound({title, cards, onRestart}) {
  const [state, dispatch] = useReducer(
    reduceHandsFreeState,
    INITIAL_HANDS_FREE_STATE,
  );
  if (state.cardIndex >= cards.length) {
    return (
      <DeckCompleteView
        text={`You practised ${formatCount(cards.length, 'word')} aloud. Your reviews are just as they were.`}
        onRestart={onRestart}
      />
    );
  }
  return (
    <HandsFreePlayer
      title={title}
      cards={cards}
      state={state}
      dispatch={dispatch}
    />
  );
}
