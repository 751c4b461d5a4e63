import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {formatCount} from '../../components/formatText';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import useListContentStyle from '../../components/useListContentStyle';
import {spacing} from '../../config/theme';
import {listVoiceRecordings} from '../../domain/familyVoices';
import {useAppStore} from '../../store/AppContext';
import DeletionDialog from './DeletionDialog';
import RecordingRow from './RecordingRow';

/** One voice's recordings, to play or delete. Route params: `{voiceName}`. */
export default function VoiceDetailScreen({navigation, route}) {
  const {voiceName} = route.params;
  const recordings = listVoiceRecordings(
    useAppStore(state => state.recordings),
    voiceName,
  );
  const listContentStyle = useListContentStyle();
  const [recordingsToDelete, setRecordingsToDelete] = useState(null);

  function handleDeleted() {
    setRecordingsToDelete(null);
    if (recordingsToDelete.length === recordings.length) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      body="list"
      header={<ScreenHeader title={voiceName} onBack={navigation.goBack} />}
      footer={
        <Button
          icon="microphone"
          label="Record more"
          onPress={() => navigation.navigate('FamilyVoiceLessons', {voiceName})}
        />
      }>
      <FlatList
        data={recordings}
        contentContainerStyle={[listContentStyle, styles.list]}
        ListHeaderComponent={
          <View style={styles.summary}>
            <AppText>{formatCount(recordings.length, 'recording')}</AppText>
            <Button
              compact
              kind="dangerText"
              label="Delete this voice"
              onPress={() => setRecordingsToDelete(recordings)}
            />
          </View>
        }
        renderItem={({item: recording}) => (
          <RecordingRow
            recording={recording}
            onDelete={() => setRecordingsToDelete([recording])}
          />
        )}
      />
      {recordingsToDelete && (
        <DeletionDialog
          recordings={recordingsToDelete}
          onDeleted={handleDeleted}
          onClose={() => setRecordingsToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
