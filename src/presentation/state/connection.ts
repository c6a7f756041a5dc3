import { create } from "zustand";

export const useConnection = create(() => ({ isOnline: true }));
