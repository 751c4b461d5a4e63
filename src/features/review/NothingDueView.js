import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import Button from '../../components/Button';
import {formatDueTime} from '../../components/formatText';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useDueItems} from '../../store/useDueItems';

/** Shown when a reminder opens Review with an empty queue. An item that falls due starts the review. */
export default function NothingDueView({onStartReview}) {
  const navigation = useNavigation();
  const {dueItems, nextDueMs, nowMs} = useDueItems();
  const hasDueItems = dueItems.length > 0;

  const handleDueItems = useEffectEvent(onStartReview);
  useEffect(() => {
    if (hasDueItems) {
      handleDueItems();
    }
  }, [hasDueItems]);

  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StateView
        pose="asleep"
        title="Nothing due"
        text={
          nextDueMs === null
            ? 'Finish a lesson to start reviews.'
            : `Your next review is at ${formatDueTime(nextDueMs, nowMs)}.`
        }
      />
    </Screen>
  );
}
