import FamilyVoicesScreen from './FamilyVoicesScreen';
import LessonChoiceScreen from './LessonChoiceScreen';
import RecordingSessionScreen from './RecordingSessionScreen';
import VoiceDetailScreen from './VoiceDetailScreen';
import VoiceNameScreen from './VoiceNameScreen';

export const familyVoiceScreens = [
  {name: 'FamilyVoices', component: FamilyVoicesScreen},
  {name: 'FamilyVoiceName', component: VoiceNameScreen},
  {name: 'FamilyVoiceLessons', component: LessonChoiceScreen},
  {
    name: 'FamilyVoiceSession',
    component: RecordingSessionScreen,
    // A stray swipe by someone who reads no English must not leave the session.
    options: {gestureEnabled: false},
  },
  {name: 'FamilyVoiceDetail', component: VoiceDetailScreen},
];
