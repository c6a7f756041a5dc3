import type { ReactNode } from "react";
import { FlatList, KeyboardAvoidingView, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Change } from "@/domain/breakdown/changes";
import { standIn } from "@/domain/breakdown/otherFood";
import type { Source } from "@/domain/breakdown/sources";
import { sourceWords } from "@/domain/breakdown/sourceText";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { SearchField } from "@/presentation/components/search/SearchField";
import { SearchNote } from "@/presentation/components/search/SearchNote";
import { Caption } from "@/presentation/components/ui/AppText";
import { IconButton } from "@/presentation/components/ui/Button";
import { OVER_WHOLE_SCREEN } from "@/presentation/components/ui/Dialog";
import { TapShield } from "@/presentation/components/ui/TapShield";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useFoodSearch } from "@/presentation/hooks/search/useFoodSearch";
import { GUTTER, layout, WIDEST_PAGE } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { useWorkbench } from "./explained";

interface Props {
  source: Source;
  onClose(): void;
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.page },
  page: { flex: 1, width: "100%", maxWidth: WIDEST_PAGE, alignSelf: "center" },
  results: { ...layout.stack, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
}));

/** Search, for a food to try in place of a line. Each result is shown at the amount typed, or else at the line's own. */
export function FoodPicker({ source, onClose }: Props): ReactNode {
  const [styles, { top, bottom }, { inquiry, trial }] = [
    useStyles(),
    useSafeAreaInsets(),
    useWorkbench(),
  ];
  const search = useFoodSearch();

  function pick(change: Change): void {
    trial.add(change);
    onClose();
  }

  return (
    <Modal {...OVER_WHOLE_SCREEN} aria-label="Pick any food" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
          <TitleBar
            title="Pick any food"
            leading={<IconButton label="Close" icon="close" onPress={onClose} />}
          />
          <FlatList
            data={search.rows}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={5}
            contentContainerStyle={styles.results}
            ListHeaderComponent={
              <View style={layout.tightStack}>
                <SearchField autoFocus search={search} />
                <Caption>{`To try instead of ${sourceWords(source).join("")}.`}</Caption>
                <SearchNote note={search.note} />
              </View>
            }
            ListEmptyComponent={
              search.holds === "results" ? (
                <Caption>No foods match. Try another name.</Caption>
              ) : null
            }
            renderItem={({ item: row }) => {
              const choice = row.choice();
              if (!choice) return null;
              const typed = choice.basis === "typed" ? choice.quantity : undefined;
              const { swap, change } = standIn(choice.item, source, inquiry, typed);
              return (
                <FoodCard
                  choice={{ ...choice, quantity: swap.quantity, basis: "typed" }}
                  isStale={search.isStale}
                  onOpen={() => pick(change)}
                />
              );
            }}
          />
        </View>
        <TapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
}
