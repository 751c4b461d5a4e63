export const lessonScreens = [];
