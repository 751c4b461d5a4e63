import {useState} from 'react';

import {buildDeckCards, findDeck} from '../../domain/decks';
import {shuffleArray} from '../../domain/shuffle';
import {useAppStore} from '../../store/AppContext';
import {getDeckAppearance} from './deckAppearance';

/**
 * Takes a copy of a deck on mount, so that a content update cannot alter the
 * session. `cards` is empty for an empty or removed deck. `startNextRound`
 * goes through the same words again, in a new order when `isShuffled`.
 *
 * @param {{deckId: string, isShuffled: boolean}} options
 */
export default function useDeckSession({deckId, isShuffled}) {
  const course = useAppStore(state => state.course);
  const record = useAppStore(state => state.record);
  const [deck] = useState(() => findDeck(course, record, deckId));

  function createRound(roundIndex) {
    const cards = buildDeckCards(deck?.words ?? [], record, roundIndex);
    return {
      roundIndex,
      cards: isShuffled ? shuffleArray(cards, Math.random) : cards,
    };
  }

  const [round, setRound] = useState(() => createRound(0));
  return {
    ...round,
    title: deck ? getDeckAppearance(deck).title : null,
    startNextRound: () => setRound(createRound(round.roundIndex + 1)),
  };
}
