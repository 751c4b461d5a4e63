import Button from './Button';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import StateView from './StateView';

/**
 * Replaces a screen whose word or unit a content update removed.
 * @param {{onBack: () => void}} props
 */
export default function RemovedContentScreen({onBack}) {
  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={<Button label="Go back" onPress={onBack} />}>
      <StateView
        icon="update"
        title="No longer in the course"
        text="The course was just updated. The rest of your progress is safe."
      />
    </Screen>
  );
}
