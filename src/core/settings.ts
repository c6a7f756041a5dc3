import { Platform } from "react-native";

// `npm start` sets this for its emulator, whose loopback address means nothing to a phone.
const phoneUrl = Platform.OS === "web" ? undefined : process.env.EXPO_PUBLIC_SUPABASE_PHONE_URL;
const url = phoneUrl || process.env.EXPO_PUBLIC_SUPABASE_URL;
const key = process.env.EXPO_PUBLIC_SUPABASE_KEY;

export function supabaseSettings(): { url: string; key: string } {
  if (!url || !key) {
    throw new Error(
      "This build has no server. Set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY, then build again.",
    );
  }
  return { url, key };
}
