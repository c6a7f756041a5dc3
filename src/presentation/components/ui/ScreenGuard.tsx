import { Component, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { GUTTER, layout } from "@/presentation/theme/layout";
import { Caption } from "./AppText";
import { Button } from "./Button";
import { EmptyCard } from "./EmptyCard";

interface Props {
  /** Leaves the screen or the day that failed, before it is drawn again. */
  onBack?(): void;
  onError?(): void;
  children: ReactNode;
}

interface State {
  error: Error | null;
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: "center", padding: GUTTER },
});

export class ErrorBoundary extends Component<Props, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.error) return children;
    return (
      <ScrollView role="main" contentContainerStyle={styles.page}>
        <EmptyCard
          icon="alert-circle-outline"
          title="This screen could not be shown"
          hint="What you logged is still saved."
        >
          <Caption style={layout.centered}>{this.state.error.message}</Caption>
          <Button
            label={onBack ? "Back to Today" : "Try again"}
            onPress={() => {
              onBack?.();
              this.setState({ error: null });
            }}
          />
        </EmptyCard>
      </ScrollView>
    );
  }
}
