export const trackerScreens = {};
