export const lessonScreens = {};
