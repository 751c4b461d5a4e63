import {useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {formatCount} from '../../components/formatText';
import IconTile from '../../components/IconTile';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import {spacing} from '../../config/theme';
import {listDecks} from '../../domain/decks';
import {useAppStore} from '../../store/AppContext';
import {EMPTY_DECK_TEXT, getDeckAppearance} from './deckAppearance';

/** The kinds that are listed while they are empty, above the units. */
const PERMANENT_KINDS = ['all', 'latest'];

/** @param {{onSelect: (deckId: string) => void}} props */
export default function DeckList({onSelect}) {
  const course = useAppStore(state => state.course);
  const record = useAppStore(state => state.record);
  const decks = useMemo(() => listDecks(course, record), [course, record]);
  const unitDecks = decks.filter(deck => deck.unit);
  const personalDecks = decks.filter(
    ({kind, unit, words}) =>
      !unit && (words.length > 0 || PERMANENT_KINDS.includes(kind)),
  );

  return (
    <>
      <DeckGroup title="Your decks" decks={personalDecks} onSelect={onSelect} />
      <DeckGroup title="By unit" decks={unitDecks} onSelect={onSelect} />
    </>
  );
}

function DeckGroup({title, decks, onSelect}) {
  return (
    <>
      <SectionLabel style={styles.sectionLabel}>{title}</SectionLabel>
      <ListGroup>
        {decks.map(deck => (
          <DeckRow
            key={deck.id}
            deck={deck}
            onPress={() => onSelect(deck.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function describeDeck({words, lesson, unit}) {
  if (words.length === 0) {
    return unit ? 'No words yet' : EMPTY_DECK_TEXT;
  }
  const wordCountText = formatCount(words.length, 'word');
  return lesson ? `${lesson.title} · ${wordCountText}` : wordCountText;
}

function DeckRow({deck, onPress}) {
  const {title, icon, fill} = getDeckAppearance(deck);
  const subtitle = describeDeck(deck);
  const isEmpty = deck.words.length === 0;
  return (
    <ListRow
      aria-label={`${title}, ${subtitle}`}
      chevron
      leading={
        <IconTile
          icon={icon}
          fill={isEmpty ? 'surfaceMuted' : fill}
          color={isEmpty ? 'textMuted' : 'onAccent'}
        />
      }
      title={title}
      titleVariant={isEmpty ? 'body' : 'subheading'}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: {marginTop: spacing.sm},
});
