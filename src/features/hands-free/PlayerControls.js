import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/IconButton';
import {spacing} from '../../config/theme';

const SKIP_BUTTON_SIZE = 72;
const PAUSE_BUTTON_SIZE = 96;

function getMainControl(pauseReason) {
  if (pauseReason === null) {
    return {
      icon: 'pause',
      label: 'Pause',
      action: {type: 'pause', reason: 'requested'},
    };
  }
  const appearance =
    pauseReason === 'failed'
      ? {icon: 'refresh', label: 'Retry'}
      : {icon: 'play', label: 'Resume'};
  return {...appearance, action: {type: 'resume'}};
}

/**
 * @param {object} props
 * @param {import('../../domain/handsFree').HandsFreeState} props.state
 * @param {(action: object) => void} props.dispatch
 */
export default function PlayerControls({state, dispatch}) {
  const {icon, label, action} = getMainControl(state.pauseReason);
  return (
    <View style={styles.row}>
      <IconButton
        icon="skip-previous"
        label="Previous word"
        size={SKIP_BUTTON_SIZE}
        disabled={state.cardIndex === 0}
        onPress={() => dispatch({type: 'skip', offset: -1})}
      />
      <IconButton
        icon={icon}
        label={label}
        fill="primary"
        size={PAUSE_BUTTON_SIZE}
        onPress={() => dispatch(action)}
      />
      <IconButton
        icon="skip-next"
        label="Skip word"
        size={SKIP_BUTTON_SIZE}
        onPress={() => dispatch({type: 'skip', offset: 1})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
