/** Returns a function that runs operations one at a time, in call order. A failure reaches only its own caller. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
