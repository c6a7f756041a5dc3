const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const TESTS = ["**/*.test.ts", "**/*.test.tsx", "e2e/**", "supabase/tests/**"];
const SUPABASE = "@supabase/*";
const BEHIND_REPOSITORIES = ["@/data/store/*", "@/data/sync/*"];
const THROUGH_HOOKS = "Screens and components reach data through named hooks and actions.";

const layer = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [{ group, message: "This layer may not import that; see docs/architecture.md." }],
      },
    ],
  },
});

module.exports = defineConfig([
  expo,
  { ignores: [".tmp", ".expo", "dist"] },
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@{,shared,testing}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "max-lines": ["error", 250],
    },
  },
  layer(["src/core/**"], ["@/domain/*", "@/data/*", "@/presentation/*", "../*", SUPABASE]),
  layer(
    ["src/domain/**"],
    ["@/data/*", "@/presentation/*", "@/core/storage/*", "../*", "react*", "expo*", SUPABASE],
  ),
  layer(["src/data/**"], ["@/presentation/*", "../*"]),
  layer(["src/presentation/**"], ["../*", SUPABASE, ...BEHIND_REPOSITORIES]),
  {
    files: ["app/**", "src/presentation/components/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "@/presentation/state/session",
              importNames: ["session", "currentAccount", "useAccount"],
              message: THROUGH_HOOKS,
            },
          ],
          patterns: [
            {
              group: ["@/data/*", "@/core/clock", SUPABASE],
              allowTypeImports: true,
              message: THROUGH_HOOKS,
            },
          ],
        },
      ],
    },
  },
  {
    files: ["app/**", "src/**"],
    ignores: ["src/presentation/theme/**", "src/core/clock.ts", ...TESTS],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Colours come from the theme.",
        },
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "The time comes from the clock in src/core.",
        },
        {
          selector: "JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]",
          message: "Live regions are silent on iOS. Use Announcement, which works everywhere.",
        },
      ],
    },
  },
]);
