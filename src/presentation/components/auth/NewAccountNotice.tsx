import type { ReactNode } from "react";
import { SignOutButton } from "@/presentation/components/settings/SignOutButton";
import { Notice } from "@/presentation/components/ui/Notice";
import { useEmail } from "@/presentation/hooks/account/useAccountStatus";

/** A one-time code opens a new account for any address, so a returning user may have used the wrong one. */
export const NewAccountNotice = (): ReactNode => (
  <Notice icon="account-plus-outline" text={`This is a new account for ${useEmail()}.`}>
    <SignOutButton kind="link" label="Use another address" />
  </Notice>
);
