import {StyleSheet} from 'react-native';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SpeakerButton from '../../components/SpeakerButton';
import {spacing} from '../../config/theme';
import {createRecordingClip} from '../../domain/audioClip';
import {useAppStore} from '../../store/AppContext';
import {
  useAudioPlayback,
  usePlaybackStatus,
} from '../../store/useAudioPlayback';

/** @param {{recording: import('../../domain/types').Recording, onDelete: () => void}} props */
export default function RecordingRow({recording, onDelete}) {
  const {romanized, wordId} = recording;
  const word = useAppStore(state => state.course.wordsById.get(wordId));
  const clip = createRecordingClip(recording);
  const status = usePlaybackStatus(clip);
  const {playClips} = useAudioPlayback();

  return (
    <Card style={styles.card}>
      <ListRow
        titleVariant="subheading"
        title={romanized}
        subtitle={word?.english ?? 'No longer in the course'}
        leading={
          <SpeakerButton
            size="small"
            label={`Play ${romanized}`}
            status={status}
            onPress={() => playClips([clip])}
          />
        }
        accessory={
          <IconButton
            icon="trash-can-outline"
            color="link"
            label={`Delete ${romanized}`}
            onPress={onDelete}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0, paddingHorizontal: spacing.md},
});
