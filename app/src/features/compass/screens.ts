export const compassScreens = {};
