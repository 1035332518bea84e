import type {ZodType} from 'zod';

/** Undefined unless the text is JSON of the right shape. */
export function parseStored<T>(
  text: string | undefined,
  schema: ZodType<T>,
): T | undefined {
  if (text === undefined) {
    return undefined;
  }
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
