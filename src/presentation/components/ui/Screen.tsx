import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import {
  type ComponentType,
  createContext,
  createElement,
  type ReactNode,
  type RefObject,
  use,
  useRef,
} from "react";
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { isEdgeToEdge } from "react-native-is-edge-to-edge";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, layout, WIDEST_PAGE } from "@/presentation/theme/layout";
import { MessageBar } from "./MessageBar";
import { PageErrors } from "./PageErrors";

interface FrameProps {
  header?: ReactNode;
  /** The main action, kept above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export interface BannerProps {
  /** Scrolls the page up to the banner. */
  reveal(): void;
}

/** What leads every page. It scrolls away with the page, so that large text still leaves room. */
export const PageBanner = createContext<ComponentType<BannerProps>>(() => null);

const Banner = (props: BannerProps): ReactNode => createElement(use(PageBanner), props);

const styles = StyleSheet.create({
  page: { flex: 1, width: "100%", maxWidth: WIDEST_PAGE, alignSelf: "center" },
  body: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 8, gap: 8 },
});

const SCROLLING = {
  style: layout.fill,
  keyboardShouldPersistTaps: "handled",
} satisfies ScrollViewProps;

function Frame({ header, footer, children }: FrameProps): ReactNode {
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
        {children}
        <MessageBar />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Screen({
  scrollRef,
  children,
  ...frame
}: FrameProps & { scrollRef?: RefObject<ScrollView | null> }): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const scrollTo = (y: number): void => ref.current?.scrollTo({ y, animated: false });
  return (
    <PageErrors content={content} scrollTo={scrollTo}>
      <Frame {...frame}>
        <ScrollView ref={ref} {...SCROLLING}>
          <View ref={content} collapsable={false} style={[styles.body, layout.stack]}>
            <Banner reveal={() => scrollTo(0)} />
            {children}
          </View>
        </ScrollView>
      </Frame>
    </PageErrors>
  );
}

type ListProps<Item> = FrameProps &
  Omit<FlatListProps<Item>, "ListHeaderComponent"> & { listRef?: RefObject<FlatList<Item> | null> };

/** A page whose rows are drawn only near the view. `children` come above the rows, which space themselves. */
export function ListScreen<Item>({
  header,
  footer,
  listRef,
  children,
  ...list
}: ListProps<Item>): ReactNode {
  const ownRef = useRef<FlatList<Item>>(null);
  const ref = listRef ?? ownRef;
  return (
    <Frame header={header} footer={footer}>
      <FlatList
        ref={ref}
        {...SCROLLING}
        contentContainerStyle={styles.body}
        // Small batches let taps and typing through.
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={3}
        ListHeaderComponent={
          <View style={layout.stack}>
            <Banner reveal={() => ref.current?.scrollToOffset({ offset: 0, animated: false })} />
            {children}
          </View>
        }
        {...list}
      />
    </Frame>
  );
}
