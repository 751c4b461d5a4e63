import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAdapters, useAppStore} from '../../store/AppContext';

/** Explains each missing permission, with the way to grant it. */
export default function PermissionNotices() {
  const {systemSettings} = useAdapters();
  const reminderOn = useAppStore(state => state.record.settings.reminderOn);
  const notificationPermission = useAppStore(
    state => state.notificationPermission,
  );
  const microphonePermission = useAppStore(state => state.microphonePermission);
  const enableReminder = useAppStore(state => state.enableReminder);

  const systemSettingsButton = (
    <Button
      compact
      kind="secondary"
      trailingIcon="open-in-new"
      label="Open phone settings"
      onPress={() => systemSettings.open()}
    />
  );

  return (
    <>
      {reminderOn && notificationPermission !== 'granted' && (
        <Notice
          announced
          icon="bell-off-outline"
          title="Notifications are off"
          text="Allow them to get your reminder."
          actions={
            notificationPermission === 'denied' ? (
              systemSettingsButton
            ) : (
              <Button
                compact
                kind="secondary"
                label="Allow notifications"
                onPress={enableReminder}
              />
            )
          }
        />
      )}
      {microphonePermission === 'denied' && (
        <Notice
          icon="microphone-off"
          title="The microphone is off"
          text="Allow it to record yourself and listen back."
          actions={systemSettingsButton}
        />
      )}
    </>
  );
}
