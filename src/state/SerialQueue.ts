/** Runs asynchronous operations one at a time, in the order of submission. A failure does not stop later ones. */
export class SerialQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
