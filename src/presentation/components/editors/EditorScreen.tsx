import { type ReactNode, useState } from "react";
import type { Food, Meal } from "@/domain/foods/food";
import { Button } from "@/presentation/components/ui/Button";
import { DeletedScreen } from "@/presentation/components/ui/DeletedScreen";
import { Dialog } from "@/presentation/components/ui/Dialog";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { InlineError } from "@/presentation/components/ui/Field";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useRefusalOf } from "@/presentation/hooks/foods/useOwnFoods";
import type { OwnItemEditor } from "@/presentation/hooks/foods/useOwnItemEditor";
import { useRoutes } from "@/presentation/navigation/routes";
import { FreeLimitDialog } from "./FreeLimitDialog";

interface Props {
  noun: "food" | "meal";
  editor: OwnItemEditor;
  saved: Food | Meal | undefined;
  hasChanges: boolean;
  /** Why saving was refused, where no single field can show it. */
  problem?: string;
  onSave(): unknown;
  children: ReactNode;
}

/** Save, Cancel and Delete for a custom food or meal, with the questions that each can raise. */
export function EditorScreen({
  noun,
  editor,
  saved,
  hasChanges,
  problem,
  onSave,
  children,
}: Props): ReactNode {
  const navigation = useRoutes();
  const [isDeleting, setIsDeleting] = useState(false);
  const refusal = useRefusalOf(editor.id);

  function remove(item: Food | Meal): void {
    setIsDeleting(false);
    void editor.remove(item);
  }

  const header = <BackBar title={`${saved ? "Edit" : "New"} ${noun}`} />;
  if (saved?.deletedAt) return <DeletedScreen header={header} noun={noun} />;

  return (
    <Screen
      header={header}
      footer={
        <>
          {problem ? <InlineError message={problem} /> : null}
          <Button label="Save" onPress={saved && !hasChanges ? navigation.goBack : onSave} />
        </>
      }
    >
      {refusal ? <Notice isError text={refusal} /> : null}
      {children}
      <Button kind="outlined" label="Cancel" onPress={navigation.goBack} />
      {saved && (
        <Button
          kind="danger"
          icon="trash-can-outline"
          label="Delete"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {saved && isDeleting && (
        <Dialog
          title={`Delete “${saved.name}”?`}
          text="What you have already logged keeps its values."
          confirm={{ label: `Delete ${noun}`, kind: "danger", onPress: () => remove(saved) }}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {editor.isOverLimit && (
        <FreeLimitDialog kept="What you typed is kept." onClose={editor.dismissLimit} />
      )}
      <DiscardQuestion hasChanges={hasChanges} guard={editor.guard} />
    </Screen>
  );
}
