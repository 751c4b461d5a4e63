import {useState} from 'react';

import RemovedContentScreen from '../../components/RemovedContentScreen';
import {useAppStore} from '../../store/AppContext';
import DialogueSession from './DialogueSession';

/** A unit's dialogue. Route params: `{unitId}`. */
export default function DialogueScreen({navigation, route}) {
  const currentDialogue = useAppStore(
    state => state.course.unitsById.get(route.params.unitId)?.dialogue,
  );
  // A content update must not change the dialogue in progress.
  const [dialogue] = useState(currentDialogue);

  return dialogue ? (
    <DialogueSession dialogue={dialogue} onClose={navigation.goBack} />
  ) : (
    <RemovedContentScreen onBack={navigation.goBack} />
  );
}
