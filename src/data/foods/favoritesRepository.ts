import { oncePerObject } from "@/core/oncePerObject";
import type { DeviceStore } from "@/data/store/deviceStore";
import type { Loggable } from "@/domain/foods/loggable";

const idsOf = oncePerObject(
  (favorites: readonly { refId: string }[]) => new Set(favorites.map(({ refId }) => refId)),
);

export class FavoritesRepository {
  constructor(
    private readonly store: DeviceStore,
    private readonly onWritten: () => void,
  ) {}

  starredIds(): ReadonlySet<string> {
    return idsOf(this.store.rows("favorites"));
  }

  async setStarred(
    { id, refType }: Pick<Loggable, "id" | "refType">,
    isStarred: boolean,
  ): Promise<void> {
    await this.store.edit(() => [
      { table: "favorites", content: { id, refType, refId: id }, isDeletion: !isStarred },
    ]);
    this.onWritten();
  }
}
