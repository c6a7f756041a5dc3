import {
  AccountRepository,
  type RefusedChange,
  type SyncStatus,
} from "@/data/account/accountRepository";
import { useAccount } from "@/presentation/state/session";

export const useEmail = (): string => useAccount(({ identity }) => identity.email);

export const useIsNewAccount = (): boolean => useAccount(({ account }) => account.isNew());

export const useSyncStatus = (): SyncStatus => useAccount(({ account }) => account.syncStatus());

export const useRefusedChanges = (): RefusedChange[] =>
  useAccount(({ account }) => account.refusedChanges());

export const useUnreadable = (): ReturnType<AccountRepository["unreadable"]> =>
  useAccount(({ account }) => account.unreadable());

export type OverruledChange = ReturnType<AccountRepository["overruledChanges"]>[number];

export const useOverruledChanges = (): readonly OverruledChange[] =>
  useAccount(({ account }) => account.overruledChanges());
