/** Returns a function that runs each async operation after the previous one has settled. */
export function createQueue() {
  let lastOperation = Promise.resolve();
  return function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
