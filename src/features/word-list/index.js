export const wordListScreens = [];
