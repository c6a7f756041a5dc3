import { retry } from "es-toolkit";
import { z } from "zod";
import { Refusal } from "../_shared/refusal.ts";
import {
  type DataType,
  type UsdaDetails,
  usdaDetailsSchema,
  usdaFoodSchema,
} from "./usdaShapes.ts";

export const IDS_PER_CALL = 20;
const PAGE_SIZE = 200;
const CALL_TIMEOUT_MS = 30_000;
const PROTEIN_NUMBER = 203;

const pageSchema = z.object({
  totalHits: z.number(),
  totalPages: z.number(),
  foods: z.array(usdaFoodSchema),
});

export class UsdaApi {
  constructor(
    private readonly url: string,
    private readonly key: string,
  ) {}

  async page(dataType: DataType, pageNumber: number): Promise<z.infer<typeof pageSchema>> {
    const body = {
      query: "",
      dataType: [dataType],
      pageSize: PAGE_SIZE,
      pageNumber,
      sortBy: "fdcId",
      sortOrder: "asc",
    };
    const answer = await this.post("/foods/search", body);
    if (answer === null)
      throw new Refusal(424, "USDA has no search at this address. Check USDA_API_URL.");
    return pageSchema.parse(answer);
  }

  /** USDA may leave ids out, answer `{}`, or answer 404. */
  async details(fdcIds: number[]): Promise<UsdaDetails[]> {
    // Only portions are read; naming one nutrient keeps the answer small.
    const answer = await this.post("/foods", {
      fdcIds,
      format: "full",
      nutrients: [PROTEIN_NUMBER],
    });
    return Array.isArray(answer) ? z.array(usdaDetailsSchema).parse(answer) : [];
  }

  private async post(path: string, body: unknown): Promise<unknown> {
    try {
      return await retry(() => this.postOnce(path, body), {
        retries: 3,
        delay: (attempt) => 100 * 4 ** attempt,
        shouldRetry: (error) => !(error instanceof Refusal),
      });
    } catch (error) {
      throw error instanceof Refusal
        ? error
        : new Refusal(502, `USDA is not answering (${String(error)}).`);
    }
  }

  private async postOnce(path: string, body: unknown): Promise<unknown> {
    const response = await fetch(this.url + path, {
      method: "POST",
      headers: { "content-type": "application/json", "x-api-key": this.key },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    if (response.ok) return await response.json();
    await response.body?.cancel();
    if (response.status === 404) return null;
    if (response.status === 403) throw new Refusal(403, "USDA refused the key in USDA_API_KEY.");
    if (response.status === 429)
      throw new Refusal(429, "USDA's hourly rate limit is used up. Wait an hour.");
    throw new Error(`status ${response.status}`);
  }
}
