import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins Tailwind classes; of two that conflict, the later wins. */
export const classes = (...values: ClassValue[]): string => twMerge(clsx(values));
