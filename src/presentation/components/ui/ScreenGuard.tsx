import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { logError } from "@/presentation/state/errors";
import { layout } from "@/presentation/theme/layout";
import { announce } from "@/presentation/utils/announce";
import { Caption } from "./AppText";
import { Button } from "./Button";
import { CenteredPage } from "./CenteredPage";
import { EmptyCard } from "./EmptyCard";

interface Props {
  /** Leaves the screen or the day that failed, before it is drawn again. */
  onBack?(): void;
  onError?(): void;
  children: ReactNode;
}

const TITLE = "This screen could not be shown";

/** A screen that throws takes no other with it, is logged, and offers a way on. */
export function ScreenGuard({ onBack, onError, children }: Props): ReactNode {
  return (
    <ErrorBoundary
      onReset={onBack}
      onError={(error) => {
        logError("drawing a screen", error);
        announce(TITLE);
        onError?.();
      }}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <CenteredPage>
          <EmptyCard
            icon="alert-circle-outline"
            title={TITLE}
            hint="What you logged is still saved."
          >
            {error instanceof Error && <Caption style={layout.centered}>{error.message}</Caption>}
            <Button label={onBack ? "Back to Today" : "Try again"} onPress={resetErrorBoundary} />
          </EmptyCard>
        </CenteredPage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
