import { useFocusEffect } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { AlertBanner } from "@/presentation/components/alerts/AlertBanner";
import { OverruledNotice } from "@/presentation/components/sync/OverruledNotice";
import { type BannerProps, PageBanner } from "@/presentation/components/ui/Screen";
import { ScreenGuard } from "@/presentation/components/ui/ScreenGuard";
import { returnToNow } from "@/presentation/state/calendar";
import { syncSoon } from "@/presentation/state/session";
import { useRoutes } from "./routes";

const Banners = (props: BannerProps): ReactNode => (
  <>
    <AlertBanner {...props} />
    <OverruledNotice {...props} />
  </>
);

function SignedInScreen({ children }: { children: ReactNode }): ReactNode {
  const navigation = useRoutes();
  useFocusEffect(syncSoon);

  function backToToday(): void {
    returnToNow();
    navigation.popTo("Tabs", { screen: "Today" });
  }

  return (
    <ScreenGuard onBack={backToToday}>
      <PageBanner value={Banners}>{children}</PageBanner>
    </ScreenGuard>
  );
}

/** What every screen of the diary has: a sync on focus, the alert banner, and a way back from a failure. */
export const diaryScreenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <SignedInScreen>{children}</SignedInScreen>
);
