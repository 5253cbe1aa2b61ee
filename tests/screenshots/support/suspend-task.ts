import type { Page } from '@playwright/test';

/**
 * Suspends a task at call `callNumber` of a browser function, counted from now, so that its
 * progress can be captured. Returns a function that resumes the task.
 */
export async function suspendTask(
  page: Page,
  functionName: 'createImageBitmap' | 'createWritable' | 'digest',
  callNumber = 1
) {
  const resumeHandle = await page.evaluateHandle(
    ([name, firstSuspendedCall]) => {
      const { promise, resolve } = Promise.withResolvers<void>();
      const owner = {
        createImageBitmap: window,
        createWritable: FileSystemFileHandle.prototype,
        digest: crypto.subtle
      }[name];
      let callCount = 0;
      const suspendedFunction = new Proxy(Reflect.get(owner, name), {
        async apply(target, thisArgument, args) {
          callCount += 1;
          if (callCount >= firstSuspendedCall) {
            await promise;
          }
          return Reflect.apply(target, thisArgument, args);
        }
      });
      Reflect.set(owner, name, suspendedFunction);
      return resolve;
    },
    [functionName, callNumber] as const
  );

  return () => resumeHandle.evaluate(resumeTask => resumeTask());
}
