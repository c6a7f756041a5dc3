import type { ReactNode } from "react";
import type { Row } from "@/data/store/tables";
import { Button } from "@/presentation/components/ui/Button";
import { Notice } from "@/presentation/components/ui/Notice";
import { useRoutes } from "@/presentation/navigation/routes";
import { commit } from "@/presentation/state/commit";
import { useAccount } from "@/presentation/state/session";

const UNREADABLE = {
  copy: "Some data on this phone could not be read. It was set aside, and is fetched again from your account when you are online.",
  change:
    "A change that had not synced could not be read, and was set aside. Please check your latest entries.",
};

export function UnreadableNotice(): ReactNode {
  const unreadable = useAccount(({ store }) => store.progress.unreadable);
  const acknowledge = (): void =>
    void commit((store) => store.updateProgress(() => ({ unreadable: null })));
  return (
    unreadable && (
      <Notice
        isError
        text={UNREADABLE[unreadable]}
        dismiss={{ label: "Close notice", onPress: acknowledge }}
      />
    )
  );
}

export const NotArrivedNotice = (): ReactNode => (
  <Notice
    icon="cloud-download-outline"
    text="Some entries may not have reached this phone yet, so totals could be higher. They load when you are online."
  />
);

/** Each change that the server refused, with its reason and the way to mend it. */
export function RefusedNotices(): ReactNode {
  const navigation = useRoutes();
  const refused = useAccount(({ store }) =>
    store.outbox.madeByUser().filter(({ failure }) => failure),
  );

  function open(row: Row): void {
    if ("date" in row) navigation.navigate("EditEntry", { date: row.date, id: row.id });
    else navigation.navigate("components" in row ? "MealBuilder" : "CustomFood", { id: row.id });
  }

  return refused.map(({ table, row, failure }) => (
    <Notice
      key={table + row.id}
      isError
      text={`${"name" in row ? `“${row.name}”` : "A change"} is only on this phone. ${failure}`}
    >
      {"name" in row && !row.deletedAt && (
        <Button
          kind="link"
          label="Open"
          aria-label={`Open ${row.name}`}
          onPress={() => open(row)}
        />
      )}
    </Notice>
  ));
}
