import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, use } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { isEdgeToEdge } from "react-native-is-edge-to-edge";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BLOCK_GAP, GUTTER, layout, WIDEST_PAGE } from "@/presentation/theme/layout";
import { MessageBar } from "./MessageBar";

interface Props {
  header?: ReactNode;
  /** The main action, kept above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself, and takes SCROLLING_LIST. */
  isList?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps["refreshControl"];
  children: ReactNode;
}

const styles = StyleSheet.create({
  page: { flex: 1, width: "100%", maxWidth: WIDEST_PAGE, alignSelf: "center" },
  body: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER, gap: BLOCK_GAP },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});

const SCROLLING_BODY = {
  style: layout.fill,
  contentContainerStyle: styles.body,
  keyboardShouldPersistTaps: "handled",
} satisfies ScrollViewProps;

/** Draws a screenful ahead, in small batches, so that taps and typing get through. */
export const SCROLLING_LIST = {
  ...SCROLLING_BODY,
  initialNumToRender: 5,
  maxToRenderPerBatch: 4,
  windowSize: 3,
};

export function Screen({
  header,
  footer,
  isList,
  scrollRef,
  refreshControl,
  children,
}: Props): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const insets = {
    paddingTop: top,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Drawn edge to edge, a window no longer shrinks for the keyboard by itself.
    <KeyboardAvoidingView
      role="main"
      behavior={isEdgeToEdge() ? "padding" : undefined}
      style={layout.fill}
    >
      <View style={[styles.page, insets]}>
        {header}
        {isList ? (
          children
        ) : (
          <ScrollView ref={scrollRef} refreshControl={refreshControl} {...SCROLLING_BODY}>
            {children}
          </ScrollView>
        )}
        <MessageBar />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
