import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import {spacing} from '../../config/theme';
import {useAppStore} from '../../store/AppContext';

/** The progress of the course download, or its failure. */
export default function CourseDownloadFooter() {
  const {status, progress} = useAppStore(state => state.courseDownload);
  const downloadCourse = useAppStore(state => state.downloadCourse);
  const cancelDownload = useAppStore(state => state.cancelCourseDownload);
  const cancelButton = (
    <Button compact kind="secondary" label="Cancel" onPress={cancelDownload} />
  );

  if (status === 'failed') {
    return (
      <Notice
        tone="error"
        icon="wifi-off"
        title="The download stopped"
        text="Check your connection and free space. What has arrived is kept."
        actions={
          <>
            <Button compact label="Resume" onPress={downloadCourse} />
            {cancelButton}
          </>
        }
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <AppText variant="bodyStrong">
          Downloading · {Math.floor(progress * 100)}%
        </AppText>
        <ProgressBar progress={progress} label="Course download" />
      </View>
      {cancelButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  progress: {flex: 1, gap: spacing.sm},
});
