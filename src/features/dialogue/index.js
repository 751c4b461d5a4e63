export const dialogueScreens = [];
