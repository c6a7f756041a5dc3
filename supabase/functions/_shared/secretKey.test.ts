import { defaultSecretKey } from "./secretKey.ts";

it("takes the key named default", () =>
  expect(defaultSecretKey('{"reports":"sb_secret_a","default":"sb_secret_b"}')).toBe(
    "sb_secret_b",
  ));

it.each([undefined, "", "{}"])("finds none in %j, as on a project with legacy keys only", (keys) =>
  expect(defaultSecretKey(keys)).toBeUndefined(),
);
