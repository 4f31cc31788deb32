export const briefScreens = {};
