import { cx } from 'class-variance-authority';
import { twMerge } from 'tailwind-merge';

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classNames: Parameters<typeof cx>): string {
  return twMerge(cx(classNames));
}
