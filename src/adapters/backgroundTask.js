export const backgroundTask = {};
