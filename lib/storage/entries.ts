import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

/** Raise this with any change to a stored shape, and migrate older entries in `decodeEntry`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export const encodeEntry = (data: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, data });

/** Undefined for a missing or corrupt entry, so that it affects no other. */
export function decodeEntry<T>(
  text: string | null | undefined,
  schema: z.ZodType<T>,
): T | undefined {
  try {
    return text ? schema.parse(envelopeSchema.parse(JSON.parse(text)).data) : undefined;
  } catch {
    return undefined;
  }
}

export async function readEntry<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  return decodeEntry(await AsyncStorage.getItem(key).catch(() => null), schema);
}
