import {useState} from 'react';

import {DIRECTIONS} from './directions';
import EmptyDeckView from './EmptyDeckView';
import FlashcardRound from './FlashcardRound';
import useDeckSession from './useDeckSession';

/** Route parameters: `deckId`, `isShuffled`, and the `skill` whose direction the cards start in. */
export default function FlashcardsScreen({route}) {
  const {title, cards, roundIndex, startNextRound} = useDeckSession(
    route.params,
  );
  const [skill, setSkill] = useState(route.params.skill);

  function switchDirection() {
    setSkill(DIRECTIONS[skill].oppositeSkill);
    startNextRound();
  }

  if (cards.length === 0) {
    return <EmptyDeckView title={title} />;
  }
  return (
    <FlashcardRound
      key={roundIndex}
      title={title}
      cards={cards}
      skill={skill}
      onRestart={startNextRound}
      onSwitchDirection={switchDirection}
    />
  );
}
