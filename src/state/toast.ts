import { create } from "zustand";

export type Toast = {
  message: string;
  tone?: "info" | "success" | "error";
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message at the top of the window, replacing the current one. */
export function showToast(message: string, options: Omit<Toast, "message"> = {}) {
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
