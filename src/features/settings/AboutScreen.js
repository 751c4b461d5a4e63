import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Mascot from '../../components/Mascot';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {spacing} from '../../config/theme';
import {listCourseUtterances} from '../../domain/courseAudio';
import {useAppStore} from '../../store/AppContext';
import Section from './Section';

function formatSpeakerNames(course) {
  const names = listCourseUtterances(course).map(
    utterance => utterance.audioSpeaker,
  );
  return [...new Set(names)].join(', ');
}

export default function AboutScreen({navigation}) {
  const course = useAppStore(state => state.course);

  return (
    <Screen
      header={<ScreenHeader title="About Bolbol" onBack={navigation.goBack} />}>
      <View style={styles.introduction}>
        <Mascot size={112} />
        <AppText centered>
          An Egyptian who speaks fluently “speaks like a bolbol”, the songbird
          of the Nile valley.
        </AppText>
      </View>
      <Notice
        icon="text-box-edit-outline"
        title="About the course text"
        text="It was written by an AI model and has not yet been checked by an Egyptian speaker. If your family says it differently, trust them."
      />
      <Section title="Credits">
        <ListGroup>
          {course && (
            <ListRow
              icon="account-voice"
              title="Voices"
              subtitle={formatSpeakerNames(course)}
            />
          )}
          <ListRow
            icon="format-font"
            title="Fonts"
            subtitle="Nunito by the Nunito Project Authors, and Baloo Bhaijaan 2 by the Baloo 2 Project Authors. SIL Open Font License 1.1."
          />
          <ListRow
            icon="shape-outline"
            title="Icons"
            subtitle="Material Design Icons by Pictogrammers. Apache License 2.0."
          />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <ListRow
            icon="shield-lock-outline"
            title="Recordings stay on this phone"
            subtitle="A backup holds only your progress and settings."
          />
        </ListGroup>
      </Section>
      {course && (
        <AppText centered variant="caption">
          Course version {course.version}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: spacing.sm},
});
