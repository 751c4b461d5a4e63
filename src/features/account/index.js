export const accountScreens = [];
export const signInScreens = [];
