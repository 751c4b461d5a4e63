import Button from '../../components/Button';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useAppStore} from '../../store/AppContext';

const LOADING_STATE = {
  loading: true,
  title: 'Getting your course',
  text: 'This only takes a moment.',
};

const ERROR_STATES = {
  no_connection: {
    icon: 'wifi-off',
    title: 'Connect to get started',
    text: 'Bolbol needs the internet once, to download your course. After that it works offline.',
  },
  unavailable: {
    pose: 'asleep',
    title: 'The course didn’t load',
    text: 'Something went wrong on our side. Try again in a minute.',
  },
};

/** Home before the first manifest has arrived. */
export default function CourseUnavailableView({header}) {
  const errorCode = useAppStore(state => state.courseErrorCode);
  const refreshCourse = useAppStore(state => state.refreshCourse);
  return (
    <Screen
      header={header}
      footer={
        errorCode && <Button label="Try again" onPress={refreshCourse} />
      }>
      <StateView {...(ERROR_STATES[errorCode] ?? LOADING_STATE)} />
    </Screen>
  );
}
