import { refreshCatalog } from "./lib/catalogRefresh";
import { type Environment, main, run } from "./lib/commands";
import { startLocalProject } from "./lib/localProject";
import { describeReach, openToPhones, startOptions } from "./lib/phoneAccess";
import { appSettings, projectIn, readSettings } from "./lib/settings";

async function emulatorSettings(settings: Environment, isForPhone: boolean): Promise<Environment> {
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

  if (!isForPhone) {
    console.log(await describeReach(emulator.url));
    return appSettings(emulator);
  }
  const { url, warning } = await openToPhones(emulator.url);
  console.warn(warning);
  return { ...appSettings(emulator), EXPO_PUBLIC_SUPABASE_PHONE_URL: url };
}

main(async () => {
  const { isForPhone, expoFlags } = startOptions(process.argv.slice(2));
  const settings = readSettings();
  const project = projectIn(settings);
  const environment = project ? appSettings(project) : await emulatorSettings(settings, isForPhone);
  console.log(
    isForPhone
      ? "Expo's development server, with the app's source, is open to this network. " +
          "A phone needs Expo Go for SDK 57 or a build of your own: see docs/deploying.md."
      : "To use a phone, run: npm start -- --phone",
  );
  await run("expo", ["start", ...expoFlags], {
    ...environment,
    // Even on localhost, Expo would advertise the project and its account to the network.
    ...(!isForPhone && { EXPO_UNSTABLE_BONJOUR: "0" }),
  });
});
