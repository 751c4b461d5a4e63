export const flashcardScreens = [];
