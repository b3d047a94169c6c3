import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

/** Raise this with any change to a stored shape, and migrate older entries in `readEntry`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export const encodeEntry = (data: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, data });

/** Undefined for a missing or corrupt entry, which so costs only itself. */
export async function readEntry<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text ? schema.parse(envelopeSchema.parse(JSON.parse(text)).data) : undefined;
  } catch {
    return undefined;
  }
}
