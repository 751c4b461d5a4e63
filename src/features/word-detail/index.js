export const wordDetailScreens = [];
