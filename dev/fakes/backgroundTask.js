/** Never runs by itself. `runTask()` plays the system's part. */
export function createBackgroundTask() {
  let task;
  const fake = {
    isRegistered: false,
    runTask: () => task(),
    defineTask(runTask) {
      task = runTask;
    },
    async registerTask() {
      fake.isRegistered = true;
    },
    async unregisterTask() {
      fake.isRegistered = false;
    },
  };
  return fake;
}
