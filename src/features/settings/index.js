export const settingsScreens = [];
