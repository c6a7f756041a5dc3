import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DOUBLE_TAP_MS } from "@/presentation/hooks/ui/useSingleTap";
import { BLOCK_GAP, layout, RADIUS, WIDEST_PAGE } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { Heading } from "./AppText";
import { IconButton } from "./Button";
import { DIALOG_PADDING, OVER_WHOLE_SCREEN } from "./Dialog";

interface Props {
  title: string;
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
  content: {
    width: "100%",
    maxWidth: WIDEST_PAGE,
    alignSelf: "center",
    padding: DIALOG_PADDING,
    gap: BLOCK_GAP,
  },
}));

// The library's own background and handle announce themselves as sliders.
const Surface = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().surface]} />
);

export function Sheet({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The second half of a double tap must not pick whatever rises under the finger.
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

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
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={Surface}
          animationConfigs={ENTRANCE}
          topInset={top}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: bottom + DIALOG_PADDING }]}>
              <View style={layout.row}>
                <Heading style={layout.fill}>{title}</Heading>
                <IconButton label="Close" icon="close" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {!isSettled && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </Modal>
  );
}
