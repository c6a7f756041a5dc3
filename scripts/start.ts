import { refreshCatalog } from "./lib/catalogRefresh";
import { type Environment, main, run } from "./lib/commands";
import { startLocalProject } from "./lib/localProject";
import { lanAddress, offerOnAddress } from "./lib/phoneAccess";
import { appSettings, projectIn, readSettings } from "./lib/settings";

async function emulatorSettings(settings: Environment): Promise<Environment> {
  const emulator = await startLocalProject(settings);
  console.log(`Supabase is at ${emulator.url}. Sign-in codes arrive in ${emulator.mail}`);

  if (settings.USDA_API_KEY) {
    // The app is usable while this runs.
    refreshCatalog(emulator, emulator.refreshSecret, console.log).catch((error: Error) =>
      console.error(error.message),
    );
  } else {
    console.log(
      "A new emulator holds only the starter list of foods. To load the whole catalog, get a free key at " +
        "https://fdc.nal.usda.gov/api-key-signup and run: USDA_API_KEY=<key> npm start",
    );
  }

  const address = lanAddress();
  const phoneUrl = address && (await offerOnAddress(emulator.url, address)).url;
  if (phoneUrl) console.log(`Phones on this network reach it at ${phoneUrl}`);
  return { ...appSettings(emulator), EXPO_PUBLIC_SUPABASE_PHONE_URL: phoneUrl };
}

main(async () => {
  const settings = readSettings();
  const project = projectIn(settings);
  await run(
    "expo",
    ["start", ...process.argv.slice(2)],
    project ? appSettings(project) : await emulatorSettings(settings),
  );
});
