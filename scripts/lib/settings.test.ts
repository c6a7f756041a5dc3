import { projectIn } from "./settings";

const [url, key] = ["https://project.example.test", "key"];
const projectWith = (EXPO_PUBLIC_SUPABASE_URL, EXPO_PUBLIC_SUPABASE_KEY) =>
  projectIn({ EXPO_PUBLIC_SUPABASE_URL, EXPO_PUBLIC_SUPABASE_KEY });

it("uses the project in settings", () =>
  expect(projectWith(` ${url} `, key)).toEqual({ url, key }));

it("takes blank settings as none", () => expect(projectWith("", undefined)).toBeNull());

it.each([
  [url, "", "EXPO_PUBLIC_SUPABASE_KEY is not set"],
  ["", key, "EXPO_PUBLIC_SUPABASE_URL is not set"],
  ["project.example.test", key, "must start with https://"],
])("gives one instruction for %j and %j", (someUrl, someKey, instruction) => {
  expect(() => projectWith(someUrl, someKey)).toThrow(instruction);
});
