import type { ReactNode } from "react";
import type { RefusedChange } from "@/data/account/accountRepository";
import { Button } from "@/presentation/components/ui/Button";
import { Notice } from "@/presentation/components/ui/Notice";
import { useRefusedChanges, useUnreadable } from "@/presentation/hooks/account/useAccountStatus";
import { useRoutes } from "@/presentation/navigation/routes";
import { acknowledgeUnreadable } from "@/presentation/state/accountActions";

const UNREADABLE = {
  copy: "Some data on this phone could not be read. It was set aside, and is fetched again from your account when you are online.",
  change:
    "A change that had not synced could not be read, and was set aside. Please check your latest entries.",
};

export function UnreadableNotice(): ReactNode {
  const unreadable = useUnreadable();
  return (
    unreadable && (
      <Notice
        isError
        text={UNREADABLE[unreadable]}
        dismiss={{ label: "Close notice", onPress: acknowledgeUnreadable }}
      />
    )
  );
}

/** Each change that the server refused, with its reason and the way to mend it. */
export function RefusedNotices(): ReactNode {
  const navigation = useRoutes();

  function open(id: string, item: NonNullable<RefusedChange["item"]>): void {
    if (item.kind === "entry") navigation.navigate("EditEntry", { date: item.date, id });
    else navigation.navigate(item.kind === "meal" ? "MealBuilder" : "CustomFood", { id });
  }

  return useRefusedChanges().map(({ id, name, reason, item }, index) => (
    <Notice
      key={index}
      isError
      text={`${name ? `“${name}”` : "A change"} is only on this phone. ${reason}`}
    >
      {item && (
        <Button
          kind="link"
          label="Open"
          aria-label={`Open ${name}`}
          onPress={() => open(id, item)}
        />
      )}
    </Notice>
  ));
}
