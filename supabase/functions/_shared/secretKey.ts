/** The project's default secret key, out of the JSON that Supabase puts in SUPABASE_SECRET_KEYS. */
export const defaultSecretKey = (keysByName: string | undefined): string | undefined =>
  JSON.parse(keysByName || "{}").default;
