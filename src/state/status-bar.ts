import { create } from "zustand";

/** The number of mounted `LightStatusBar` components. */
export const useLightStatusBarCount = create(() => 0);
