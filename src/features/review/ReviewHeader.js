import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';

import IconButton from '../../components/IconButton';
import SessionHeader from '../../components/SessionHeader';

/**
 * @param {object} props
 * @param {import('./createReviewSessionStore').ReviewSessionStore} props.sessionStore
 * @param {number} props.itemCount
 */
export default function ReviewHeader({sessionStore, itemCount}) {
  const {goBack} = useNavigation();
  const {index, gradeReceipt, undoLastGrade} = useStore(sessionStore);
  return (
    <SessionHeader
      closeLabel="Leave review"
      onClose={goBack}
      completedCount={index}
      totalCount={itemCount}
      trailing={
        <IconButton
          icon="undo"
          label="Undo last grade"
          disabled={gradeReceipt === null}
          onPress={undoLastGrade}
        />
      }
    />
  );
}
