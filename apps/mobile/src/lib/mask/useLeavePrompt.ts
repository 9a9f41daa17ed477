import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { confirmAction } from "@/lib/feedback/dialog"

export interface LeavePrompt {
  title: string
  message: string
}

interface LeavePromptOptions {
  /** Null lets the reader leave without a question. */
  prompt: LeavePrompt | null
  /** Prevents leaving without a question. */
  isBlocked?: boolean
  /** Unlike an effect's cleanup, it is not called when Android destroys the activity. */
  onDiscard?: () => void
}

/** Handles every navigation that closes the Mask screen without saving. */
export function useLeavePrompt({ prompt, isBlocked, onDiscard }: LeavePromptOptions): void {
  const { t } = useTranslation()
  const navigation = useNavigation()

  async function confirmDiscard(): Promise<boolean> {
    if (isBlocked) return false
    if (!prompt) return true
    return confirmAction({
      ...prompt,
      confirmLabel: t("mask.discard"),
      variant: "destructive",
      cancelLabel: t("mask.keepMarking"),
    })
  }

  usePreventRemove(true, async ({ data: { action } }) => {
    // The Mask screen dispatches POP_TO itself once its work is saved or skipped.
    if (action.type === "POP_TO") return navigation.dispatch(action)
    if (!(await confirmDiscard())) return
    onDiscard?.()
    navigation.dispatch(action)
  })
}
