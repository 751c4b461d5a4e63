import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import SessionHeader from '../../components/SessionHeader';
import TapGuard from '../../components/TapGuard';
import {spacing} from '../../config/theme';
import {createCourseClip} from '../../domain/audioClip';
import {buildDialogueTurns} from '../../domain/dialogue';
import {useAppStore} from '../../store/AppContext';
import {useAudioPlayback} from '../../store/useAudioPlayback';
import LineBubble from './LineBubble';
import ReplyCard from './ReplyCard';
import TurnActions from './TurnActions';
import useReply from './useReply';

/** The conversation so far, and the learner's next line as the role `roleIndex`. */
export default function RolePlay({dialogue, roleIndex, onFinish, onClose}) {
  const turns = useMemo(
    () => buildDialogueTurns(dialogue.lines, roleIndex),
    [dialogue, roleIndex],
  );
  const [turnIndex, setTurnIndex] = useState(0);
  const {previousLines, cueLines, replyLine} = turns[turnIndex];
  const isLastTurn = turnIndex === turns.length - 1;
  const reply = useReply(replyLine);
  const isAutoplayOn = useAppStore(state => state.record.settings.autoplay);
  const {playClips} = useAudioPlayback();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);

  const playCueLines = useEffectEvent(() =>
    playClips(isAutoplayOn ? cueLines.map(createCourseClip) : []),
  );
  useEffect(() => {
    playCueLines();
  }, [turnIndex]);

  function scrollToEnd() {
    scrollRef.current?.scrollToEnd({animated: !isMotionReduced});
  }

  function startNextTurn() {
    reply.resetReply();
    setTurnIndex(turnIndex + 1);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <SessionHeader
          completedCount={turnIndex}
          totalCount={turns.length}
          onClose={onClose}
        />
      }
      footer={
        <TapGuard phase={`${turnIndex}:${reply.isRevealed}`}>
          <TurnActions
            reply={replyLine && reply}
            continueLabel={isLastTurn ? 'Finish' : 'Continue'}
            onContinue={isLastTurn ? onFinish : startNextTurn}
          />
        </TapGuard>
      }>
      <AppText role="heading" variant="heading">
        Your role: {dialogue.roles[roleIndex]}
      </AppText>
      <AppText variant="caption" style={styles.situation}>
        {dialogue.situation}
      </AppText>
      {[...previousLines, ...cueLines].map(line => {
        const isOwnLine = line.roleIndex === roleIndex;
        return (
          <LineBubble
            key={line.id}
            line={line}
            roleName={isOwnLine ? 'You' : dialogue.roles[line.roleIndex]}
            side={isOwnLine ? 'right' : 'left'}
            onLayout={line === dialogue.lines.at(-1) ? scrollToEnd : undefined}
          />
        );
      })}
      {replyLine && (
        <ReplyCard
          key={replyLine.id}
          line={replyLine}
          reply={reply}
          onLayout={scrollToEnd}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  situation: {marginTop: -spacing.md},
});
