import {Fragment, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import {getAccentName, spacing} from '../../config/theme';
import {listCourseSoundGroups} from '../../domain/pronunciation';
import {useAppStore} from '../../store/AppContext';
import SoundDetailSheet from './SoundDetailSheet';
import SoundTile from './SoundTile';

export default function SoundGuideScreen({navigation}) {
  const course = useAppStore(state => state.course);
  const groups = useMemo(() => listCourseSoundGroups(course), [course]);
  const [selectedSound, setSelectedSound] = useState(null);

  return (
    <Screen
      header={<ScreenHeader title="Sound guide" onBack={navigation.goBack} />}>
      <AppText>
        Words are written as they sound. Tap a symbol to learn it; every other
        letter reads as in English.
      </AppText>
      {groups.map(({title, sounds}, groupIndex) => (
        <Fragment key={title}>
          <SectionLabel style={styles.sectionLabel}>{title}</SectionLabel>
          <View style={styles.grid}>
            {sounds.map(sound => (
              <SoundTile
                key={sound.id}
                sound={sound}
                fill={getAccentName(groupIndex)}
                onPress={() => setSelectedSound(sound)}
              />
            ))}
          </View>
        </Fragment>
      ))}
      {selectedSound && (
        <SoundDetailSheet
          sound={selectedSound}
          onClose={() => setSelectedSound(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: {marginTop: spacing.xs},
  // Offsets the padding of the tiles' cells.
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
});
