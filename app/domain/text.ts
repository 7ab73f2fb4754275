import { z } from 'zod/v3';

/** Counts Unicode code points, as the server does. `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** A schema for trimmed text. Its error messages are keys under `validation` in the messages. */
export function createTextSchema(maxLength: number, { isRequired = true } = {}) {
  return z
    .string()
    .trim()
    .refine((text) => !isRequired || text !== '', 'required')
    .refine((text) => countCodePoints(text) <= maxLength, 'tooLong');
}
