import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

// Without the size tokens, tailwind-merge reads `text-body` as a colour and drops it.
const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: {
      text: ['display', 'title', 'heading', 'large', 'body', 'small', 'caption'],
      container: ['dialog', 'content']
    }
  }
});

/** Joins class names; of two that set the same property, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return resolveConflicts(clsx(classNames));
}
