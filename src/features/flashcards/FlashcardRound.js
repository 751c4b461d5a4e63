import {useNavigation} from '@react-navigation/native';
import {startTransition, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import {formatCount} from '../../components/formatText';
import Screen from '../../components/Screen';
import SessionHeader from '../../components/SessionHeader';
import {spacing} from '../../config/theme';
import CardScrollView from './CardScrollView';
import CardStack from './CardStack';
import DeckCompleteView from './DeckCompleteView';
import DeckHeading from './DeckHeading';
import Flashcard from './Flashcard';

/**
 * One pass through a deck's cards, and its end screen.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../domain/decks').DeckCard[]} props.cards
 * @param {import('../../domain/types').Skill} props.skill
 * @param {() => void} props.onRestart
 * @param {() => void} props.onSwitchDirection
 */
export default function FlashcardRound({
  title,
  cards,
  skill,
  onRestart,
  onSwitchDirection,
}) {
  const navigation = useNavigation();
  const [cardIndex, setCardIndex] = useState(0);
  // An index, so that a late tap event cannot flip the following card.
  const [flippedIndex, setFlippedIndex] = useState(null);
  const isFlipped = flippedIndex === cardIndex;

  function flipCard() {
    setFlippedIndex(isFlipped ? null : cardIndex);
  }

  function moveCardIndex(offset) {
    setCardIndex(cardIndex + offset);
    setFlippedIndex(null);
  }

  /** A transition renders the next card in slices, between frames. */
  function handleSwipe(offset) {
    startTransition(() => moveCardIndex(offset));
  }

  if (cardIndex === cards.length) {
    return (
      <DeckCompleteView
        text={`You went through ${formatCount(cards.length, 'card')}. Your reviews are just as they were.`}
        onRestart={onRestart}
        extraAction={
          <Button
            kind="secondary"
            icon="swap-horizontal"
            label="Switch direction"
            onPress={onSwitchDirection}
          />
        }
      />
    );
  }

  return (
    <Screen
      body="list"
      header={
        <SessionHeader
          onClose={navigation.goBack}
          completedCount={cardIndex}
          totalCount={cards.length}
        />
      }
      footer={
        <View style={styles.controls}>
          <Button
            kind="secondary"
            icon="chevron-left"
            aria-label="Previous card"
            disabled={cardIndex === 0}
            onPress={() => moveCardIndex(-1)}
            style={styles.arrowButton}
          />
          <Button label="Flip" onPress={flipCard} style={styles.flipButton} />
          <Button
            kind="secondary"
            icon="chevron-right"
            aria-label="Next card"
            onPress={() => moveCardIndex(1)}
            style={styles.arrowButton}
          />
        </View>
      }>
      <CardScrollView cardIndex={cardIndex}>
        <DeckHeading title={title} skill={skill} />
        <CardStack remainingCount={cards.length - cardIndex - 1}>
          <Flashcard
            key={cardIndex}
            card={cards[cardIndex]}
            skill={skill}
            isFlipped={isFlipped}
            hasPrevious={cardIndex > 0}
            onFlip={flipCard}
            onSwipe={handleSwipe}
          />
        </CardStack>
      </CardScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', gap: spacing.md},
  arrowButton: {width: 64},
  flipButton: {flex: 1},
});
