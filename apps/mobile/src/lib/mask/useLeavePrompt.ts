import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"

export interface LeavePrompt {
  title: string
  message: string
}

/** Asks before the reader goes back, unless `prompt` is null. `isBlocked` refuses without asking. */
export function useLeavePrompt(prompt: LeavePrompt | null, isBlocked: boolean): void {
  const { t } = useTranslation()
  const navigation = useNavigation()

  async function confirmLeaving(): Promise<boolean> {
    if (isBlocked || !prompt) return false
    const choice = await askChoice({
      ...prompt,
      choices: [{ value: "discard", label: t("common.discard"), variant: "destructive" }],
      cancelLabel: t("mask.keepMarking"),
    })
    return choice === "discard"
  }

  usePreventRemove(prompt !== null || isBlocked, async ({ data: { action } }) => {
    // The Mask screen dispatches POP_TO itself once its work is saved or skipped.
    if (action.type === "POP_TO" || (await confirmLeaving())) navigation.dispatch(action)
  })
}
