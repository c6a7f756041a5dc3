import { execFileSync } from "node:child_process";

let native;

// Expo runs every config plugin and gives the native files that a build would get.
beforeAll(() => {
  const config = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1" } },
  );
  native = JSON.parse(config)._internal.modResults;
});

it("gives iOS the scene life cycle", () =>
  expect(native.ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
  }));

it("keeps Android from backing anything up", () =>
  expect(native.android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false"));
