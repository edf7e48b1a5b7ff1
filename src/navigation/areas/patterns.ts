export const patternScreens = {};
