export const momentScreens = {};
