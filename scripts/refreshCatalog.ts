import { parseArgs } from "node:util";
import { refreshCatalog } from "./lib/catalogRefresh";
import { main } from "./lib/commands";
import { startLocalProject } from "./lib/localProject";
import { projectIn, readSettings } from "./lib/settings";

main(async () => {
  const { values: flags } = parseArgs({ options: { "accept-shrink": { type: "boolean" } } });
  const settings = readSettings();
  const project = projectIn(settings);
  const target = project
    ? { ...project, refreshSecret: settings.CATALOG_REFRESH_SECRET }
    : await startLocalProject(settings);
  if (!target.refreshSecret)
    throw new Error("Set CATALOG_REFRESH_SECRET to the refresh-catalog function's secret.");
  await refreshCatalog(target, target.refreshSecret, console.log, {
    acceptsShrink: flags["accept-shrink"],
  });
});
