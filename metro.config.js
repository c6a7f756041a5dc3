const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Settings are inlined into cached modules, so other settings need another cache.
config.cacheVersion = `${process.env.EXPO_PUBLIC_SUPABASE_URL} ${process.env.EXPO_PUBLIC_SUPABASE_KEY} ${process.env.EXPO_PUBLIC_SUPABASE_PHONE_URL}`;
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.tmp[\\/]/].flat();

module.exports = config;
