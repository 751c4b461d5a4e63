export const familyVoiceScreens = [];
