export function createBackgroundTask() {
  const backgroundTask = {
    isRegistered: false,
    async register() {
      backgroundTask.isRegistered = true;
    },
    async unregister() {
      backgroundTask.isRegistered = false;
    },
  };
  return backgroundTask;
}
