export const journeyScreens = {};
