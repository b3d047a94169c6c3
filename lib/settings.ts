import { Platform } from 'react-native';
import * as z from 'zod';

const webAddress = z.url({ protocol: /^https?$/ });

const settingsSchema = z.object({
  EXPO_PUBLIC_SUPABASE_URL: webAddress,
  EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: z.string().trim().min(1),
  EXPO_PUBLIC_SUPPORT_PHONE: z.string().trim().optional(),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: webAddress.or(z.literal('')).optional(),
});

// Expo inlines a variable only where it is spelled out in full.
const { data, error } = settingsSchema.safeParse({
  EXPO_PUBLIC_SUPABASE_URL: process.env.EXPO_PUBLIC_SUPABASE_URL,
  EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY: process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY,
  EXPO_PUBLIC_SUPPORT_PHONE: process.env.EXPO_PUBLIC_SUPPORT_PHONE,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
});

/** The variables that are missing or malformed. The app does not start until there are none. */
export const faultySettings: string[] = error?.issues.map(({ path }) => path.join()) ?? [];

export const settings = {
  supabaseUrl: data?.EXPO_PUBLIC_SUPABASE_URL ?? '',
  supabaseKey: data?.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY ?? '',
  supportPhone: data?.EXPO_PUBLIC_SUPPORT_PHONE || null,
  privacyPolicyUrl: data?.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
  hasGoogleMapsKey: Boolean(
    Platform.select({
      android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    }),
  ),
};
