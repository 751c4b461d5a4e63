import DialogueScreen from './DialogueScreen';

export const dialogueScreens = [{name: 'Dialogue', component: DialogueScreen}];
