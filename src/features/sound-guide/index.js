export const soundGuideScreens = [];
