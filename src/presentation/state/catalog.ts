import { throttle } from "es-toolkit";
import { create } from "zustand";
import { deviceStorage } from "@/core/storage/deviceStorage";
import { Catalog, type CatalogStatus, UNOPENED_CATALOG } from "@/data/catalog/catalog";
import { OwnFoodsRepository } from "@/data/foods/ownFoodsRepository";
import { logError } from "./errors";

const REDRAW_EVERY_MS = 300;

export const useCatalogStatus = create<CatalogStatus>(() => UNOPENED_CATALOG);

const publish = throttle(
  (status: CatalogStatus) => useCatalogStatus.setState(status),
  REDRAW_EVERY_MS,
);

export const catalog = new Catalog(
  deviceStorage,
  (status) => {
    publish(status);
    if (status.activity === "ready") publish.flush();
  },
  logError,
);

let indexed: unknown[] = [];

/** Keeps the user's own foods and meals searchable beside the catalog's. */
export function indexOwnItems(ownFoods: OwnFoodsRepository | undefined): void {
  const tables = [ownFoods?.foodsById(), ownFoods?.mealsById()];
  if (tables.every((table, index) => table === indexed[index])) return;
  indexed = tables;
  catalog.index.setOwnItems(ownFoods?.all() ?? []);
}
