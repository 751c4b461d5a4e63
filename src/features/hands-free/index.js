export const handsFreeScreens = [];
