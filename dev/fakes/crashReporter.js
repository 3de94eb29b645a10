export const crashReporter = {
  reportCrash: (error) => console.error('Crash report:', error),
};
