import { type ClassValue, clsx } from "clsx"
import { twMerge } from "tailwind-merge"

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames))
}
