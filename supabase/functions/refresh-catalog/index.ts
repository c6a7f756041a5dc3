import { createHash, timingSafeEqual } from "node:crypto";
import { stepRequestSchema } from "../_shared/refreshShapes.ts";
import { Refusal } from "../_shared/refusal.ts";
import { requiredSecret, servePost } from "../_shared/server.ts";
import { CatalogRun } from "./catalogRun.ts";
import { CatalogTables } from "./catalogTables.ts";
import { takeStep } from "./steps.ts";
import { UsdaApi } from "./usdaApi.ts";

const USDA_URL = "https://api.nal.usda.gov/fdc/v1";

const digest = (text: string): Uint8Array => createHash("sha256").update(text).digest();

servePost(async (request, database) => {
  const secret = Deno.env.get("CATALOG_REFRESH_SECRET");
  if (
    !secret ||
    !timingSafeEqual(digest(request.headers.get("x-refresh-secret") ?? ""), digest(secret))
  ) {
    throw new Refusal(401, "CATALOG_REFRESH_SECRET does not match the function's secret.");
  }
  const usda = new UsdaApi(
    Deno.env.get("USDA_API_URL") || USDA_URL,
    requiredSecret("USDA_API_KEY"),
  );
  const { data: asked } = stepRequestSchema.safeParse(await request.json().catch(() => null));
  if (!asked) throw new Refusal(400, "Call this with the present `npm run catalog:refresh`.");
  const [tables, run] = [new CatalogTables(database), new CatalogRun(database, asked.runner)];
  return await takeStep({ ...asked, usda, tables, run });
});
