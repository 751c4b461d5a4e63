export const courseMapScreens = [];
