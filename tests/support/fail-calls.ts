import type { TestAppServices } from './create-test-app-services';

/** Fails the next `count` calls of `operation`. */
export function failCalls({ storage }: TestAppServices, operation: string, count = 1) {
  let remainingCount = count;

  return storage.addCallListener(call => {
    if (call.operation === operation && remainingCount > 0) {
      remainingCount -= 1;
      throw new Error(`Injected failure of ${operation}`);
    }
  });
}
