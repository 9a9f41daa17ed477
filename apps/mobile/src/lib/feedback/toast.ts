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

const operationByErrorToast = new WeakMap<Toast, string>()

/**
 * Hides the error toast that the previous attempt of `operation` showed, so that it does not outlive
 * the retry. Returns the function to call when this attempt ends.
 */
export function beginAttempt(operation: string): () => void {
  const previousToast = useToastStore.getState().toast
  if (previousToast && operationByErrorToast.get(previousToast) === operation) hideToast()
  return () => {
    const { toast } = useToastStore.getState()
    if (toast?.kind === "error" && toast !== previousToast) {
      operationByErrorToast.set(toast, operation)
    }
  }
}
