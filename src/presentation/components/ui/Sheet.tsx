import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useCallback } from "react";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BLOCK_GAP, layout, RADIUS, WIDEST_PAGE } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { Heading } from "./AppText";
import { IconButton } from "./Button";
import { DIALOG_PADDING, OVER_WHOLE_SCREEN } from "./Dialog";
import { TapShield } from "./TapShield";

interface Props {
  title: string;
  /** Keep it the same between draws, or the title is made anew. */
  onClose(): void;
  children: ReactNode;
}

const ENTRANCE = { duration: 220 };

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  surface: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  column: {
    width: "100%",
    maxWidth: WIDEST_PAGE,
    alignSelf: "center",
    paddingHorizontal: DIALOG_PADDING,
    gap: BLOCK_GAP,
  },
  handle: { paddingTop: 8, paddingBottom: BLOCK_GAP, gap: 4 },
  grip: {
    width: 44,
    height: 5,
    borderRadius: 3,
    alignSelf: "center",
    backgroundColor: colors.outline,
  },
}));

// The library's own background and handle announce themselves as sliders.
const Surface = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().surface]} />
);

export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  const handle = useCallback(
    () => (
      <View style={[styles.column, styles.handle]}>
        <View style={styles.grip} />
        <View style={layout.row}>
          <Heading style={layout.fill}>{title}</Heading>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
      </View>
    ),
    [styles, title, onClose],
  );

  return (
    <Modal {...OVER_WHOLE_SCREEN} aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={layout.fill}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <BottomSheet
          enablePanDownToClose
          // Only the title drags, so that an unsteady tap on a button stays a tap.
          enableContentPanningGesture={false}
          // Over-dragging needs a hidden strip under the sheet, which a browser's focus scrolls into view.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={handle}
          backgroundComponent={Surface}
          animationConfigs={ENTRANCE}
          topInset={top}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.column, { paddingBottom: bottom + DIALOG_PADDING }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}
