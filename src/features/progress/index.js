export const progressScreens = [];
