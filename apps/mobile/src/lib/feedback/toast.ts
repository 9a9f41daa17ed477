import { create } from "zustand"

export interface ToastAction {
  label: string
  onPress: () => void
}

export interface Toast {
  message: string
  kind: "info" | "error"
  action?: ToastAction
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** Replaces the visible toast. */
export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, kind: "info", action } })
}

export function showErrorToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, kind: "error", action } })
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}
