import type { ReactNode } from "react";
import { FREE_CUSTOM_ITEMS } from "@/domain/premium/plan";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { useRoutes } from "@/presentation/navigation/routes";

/** `kept` tells the user that their work is not lost. */
export function FreeLimitDialog({ kept, onClose }: { kept: string; onClose(): void }): ReactNode {
  const navigation = useRoutes();

  function upgrade(): void {
    onClose();
    navigation.navigate("Upgrade");
  }

  return (
    <Dialog
      title="Free limit reached"
      text={`A free account holds ${FREE_CUSTOM_ITEMS} custom foods and meals. Upgrade to Premium to save this one. ${kept}`}
      confirm={{ label: "Upgrade", onPress: upgrade }}
      cancelLabel="Not now"
      onCancel={onClose}
    />
  );
}
