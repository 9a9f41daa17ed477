import CheckCheck from "lucide-react-native/icons/check-check"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import SkipForward from "lucide-react-native/icons/skip-forward"
import Undo2 from "lucide-react-native/icons/undo-2"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { WordStep } from "@/components/wordCheck/WordStep"
import { showActionMenu } from "@/lib/feedback/dialog"
import { hideToast } from "@/lib/feedback/toast"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { describePage } from "@/lib/notes/describePage"
import type { FlaggedWord } from "@/lib/wordCheck/flaggedWords"
import { useWordStepper } from "@/lib/wordCheck/useWordStepper"
import type { RootScreenProps } from "@/navigation/routes"

export function WordCheckScreen({ route, navigation }: RootScreenProps<"WordCheck">): ReactNode {
  const { t } = useTranslation()
  const stepper = useWordStepper(route.params)
  const { current, stepCount, remainingCount, skippedCount } = stepper
  const total = stepCount + remainingCount
  const position = t("wordCheck.position", { position: stepCount + 1, total })
  const page = current && current.note.page !== null && describePage(current.note, t)
  const outcome = skippedCount > 0 ? "skipped" : "finished"
  const outcomeTitle = t(`wordCheck.${outcome}.title`, { count: skippedCount })
  useAnnouncement(current ? `${position}: ${current.word.text}` : outcomeTitle)
  // The previous screen's toast would cover the alternatives.
  useEffect(() => hideToast(), [])

  function openEditor(noteId: string): void {
    // The check of one block was opened from its editor.
    if (route.params.block) navigation.goBack()
    else navigation.navigate("NoteEditor", { noteId })
  }

  function showOptions(word: FlaggedWord): Promise<void> {
    return showActionMenu(word.text, [
      { label: t("wordCheck.skip"), icon: SkipForward, onPress: () => stepper.skipWord(word) },
      { label: t("wordCheck.editNote"), icon: Pencil, onPress: () => openEditor(word.noteId) },
    ])
  }

  const actions = (
    <>
      <IconButton
        icon={Undo2}
        label={t("wordCheck.undo")}
        isDisabled={stepCount === 0}
        onPress={stepper.undoStep}
      />
      <IconButton
        icon={Ellipsis}
        label={t("common.moreOptions")}
        isDisabled={!current}
        onPress={() => current && showOptions(current.word)}
      />
    </>
  )
  return (
    <Screen>
      <Header
        title={t("wordCheck.title")}
        subtitle={current ? [position, page].filter(Boolean).join(" · ") : undefined}
        trailing={actions}
      />
      {current ? (
        <WordStep {...current} onResolve={text => stepper.resolveWord(current.word, text)} />
      ) : (
        <EmptyState
          icon={CheckCheck}
          title={outcomeTitle}
          message={t(`wordCheck.${outcome}.message`)}
          action={
            <Button
              variant="primary"
              label={t("wordCheck.done")}
              onPress={() => navigation.goBack()}
              className="min-w-44"
            />
          }
        />
      )}
    </Screen>
  )
}
