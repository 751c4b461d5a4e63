import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SpeedButton from '../../components/SpeedButton';
import {spacing} from '../../config/theme';
import {createCourseClip} from '../../domain/audioClip';
import {useAppStore} from '../../store/AppContext';
import {useAudioPlayback} from '../../store/useAudioPlayback';
import LineBubble from './LineBubble';
import RoleDialog from './RoleDialog';

/** Keeps the previous line in view above the one that plays. */
const SCROLL_MARGIN = 3 * spacing.xxl;

/** Every line of a dialogue, to play singly or in order. */
export default function Transcript({dialogue, onSelectRole, onBack}) {
  const {playClips, stopPlayback} = useAudioPlayback();
  const isMotionReduced = useReducedMotion();
  const currentClipId = useAppStore(state => state.playback?.clipId);
  const [isPlayingAll, setIsPlayingAll] = useState(false);
  const [isRoleDialogVisible, setIsRoleDialogVisible] = useState(false);
  const scrollRef = useRef(null);
  const offsetsByClipId = useRef(new Map());

  useEffect(() => {
    if (isPlayingAll && offsetsByClipId.current.has(currentClipId)) {
      const offset = offsetsByClipId.current.get(currentClipId);
      scrollRef.current.scrollTo({
        y: Math.max(0, offset - SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
    }
  }, [currentClipId, isPlayingAll, isMotionReduced]);

  async function playAllLines() {
    setIsPlayingAll(true);
    await playClips(dialogue.lines.map(createCourseClip));
    setIsPlayingAll(false);
  }

  function openRoleDialog() {
    stopPlayback();
    setIsRoleDialogVisible(true);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={dialogue.title} onBack={onBack} />}
      footer={
        <ButtonRow minItemWidth={130}>
          <Button
            kind="secondary"
            icon={isPlayingAll ? 'stop' : 'play'}
            label={isPlayingAll ? 'Stop' : 'Listen'}
            onPress={isPlayingAll ? stopPlayback : playAllLines}
          />
          <Button label="Take a role" onPress={openRoleDialog} />
        </ButtonRow>
      }>
      <View style={styles.introduction}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{dialogue.situation}</AppText>
          <AppText variant="caption">Tap a line to see its English.</AppText>
        </View>
        <SpeedButton onChange={stopPlayback} />
      </View>
      {dialogue.lines.map(line => (
        <LineBubble
          key={line.id}
          line={line}
          roleName={dialogue.roles[line.roleIndex]}
          side={line.roleIndex === 0 ? 'left' : 'right'}
          onLayout={({nativeEvent}) =>
            offsetsByClipId.current.set(line.audioKey, nativeEvent.layout.y)
          }
        />
      ))}
      <RoleDialog
        visible={isRoleDialogVisible}
        dialogue={dialogue}
        onSelect={onSelectRole}
        onClose={() => setIsRoleDialogVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
