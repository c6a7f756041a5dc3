import { throttle } from "es-toolkit";
import { create } from "zustand";
import { deviceStorage } from "@/core/storage/deviceStorage";
import { Catalog, type CatalogStatus, UNOPENED_CATALOG } from "@/data/catalog/catalog";

const REDRAW_EVERY_MS = 300;

export const useCatalogStatus = create<CatalogStatus>(() => UNOPENED_CATALOG);

const publish = throttle(
  (status: CatalogStatus) => useCatalogStatus.setState(status),
  REDRAW_EVERY_MS,
);

export const catalog = new Catalog(deviceStorage, (status) => {
  publish(status);
  if (status.activity === "ready") publish.flush();
});
