import {StyleSheet} from 'react-native';

import IconTile from '../../components/IconTile';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import StateView from '../../components/StateView';
import {spacing} from '../../config/theme';

/** Explains family voices while there is none. */
export default function Introduction() {
  return (
    <>
      <StateView
        pose="listening"
        icon="heart"
        title="Hear a voice you love"
        style={styles.hero}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="cellphone" fill="cyan" />}
          titleVariant="bodyStrong"
          title="Hand over your phone"
          subtitle="They don’t need to read English."
        />
        <ListRow
          leading={<IconTile icon="microphone" fill="coral" />}
          titleVariant="bodyStrong"
          title="They record a lesson"
          subtitle="Each word is in large Arabic script."
        />
        <ListRow
          leading={<IconTile icon="account-heart" fill="green" />}
          titleVariant="bodyStrong"
          title="You learn in their voice"
          subtitle="In lessons, reviews and flashcards."
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {paddingVertical: spacing.xs},
});
