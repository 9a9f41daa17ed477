import RotateCw from "lucide-react-native/icons/rotate-cw"
import { type ComponentRef, type ReactNode, useReducer, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { DEFAULT_BRUSH } from "@/lib/mask/brush"
import { describeDetection } from "@/lib/mask/describeDetection"
import { canUndo, createMaskDraft, type MaskedPhoto, reduceMaskDraft } from "@/lib/mask/maskDraft"
import { type PageField, parsePageField, suggestPageField } from "@/lib/mask/pageField"
import type { ConfirmedMask } from "@/lib/mask/repository"
import { type LeavePrompt, useLeavePrompt } from "@/lib/mask/useLeavePrompt"
import { useMaskConfirmation } from "@/lib/mask/useMaskConfirmation"
import { usePassageDetection } from "@/lib/mask/usePassageDetection"
import { usePhotoRotation } from "@/lib/mask/usePhotoRotation"
import type { NotePage } from "@/lib/notes/pageLabel"

import { BrushToolbar } from "./BrushToolbar"
import { ConfirmBar } from "./ConfirmBar"
import { KeyboardBackdrop } from "./KeyboardBackdrop"
import { MaskCanvas } from "./MaskCanvas"
import { MaskHeader } from "./MaskHeader"
import { SelectionActions } from "./SelectionActions"

interface MaskEditorProps {
  title: string
  initialMask: MaskedPhoto
  initialPage: NotePage
  leavePrompt: LeavePrompt
  /** Shows `leavePrompt` even if the mask is unchanged. */
  hasMorePhotos?: boolean
  saveMask: (mask: ConfirmedMask) => Promise<void>
  onSaved: () => void
  onSkip?: () => void
  onDiscard?: () => void
}

/** Edits the mask and the page number of one photo. */
export function MaskEditor({
  title,
  initialMask,
  initialPage,
  leavePrompt,
  hasMorePhotos = false,
  saveMask,
  onSaved,
  onSkip,
  onDiscard,
}: MaskEditorProps): ReactNode {
  const { t } = useTranslation()
  const bitmapRef = useRef<ComponentRef<typeof View>>(null)
  const [draft, dispatch] = useReducer(reduceMaskDraft, initialMask, createMaskDraft)
  const [brush, setBrush] = useState(DEFAULT_BRUSH)
  const [touchedPageField, setTouchedPageField] = useState<PageField | null>(null)
  const suggestedPageField = suggestPageField(initialPage, draft.printedPage)
  const pageField = touchedPageField ?? suggestedPageField

  const detection = usePassageDetection(draft, dispatch)
  const statusText = describeDetection(t, detection.status, draft)
  useAnnouncement(statusText)

  const { rotatePhoto, isRotating } = usePhotoRotation(initialMask.photo, draft, dispatch)
  const { confirmMask, isSaving } = useMaskConfirmation({
    mask: draft,
    bitmapRef,
    canDetectLater: detection.canDetectLater,
    saveMask: excerptSource =>
      saveMask({ ...draft, excerptSource, page: parsePageField(pageField) ?? initialPage }),
    onSaved,
  })
  const isBusy = isRotating || isSaving
  const hasChanges =
    canUndo(draft) || draft.quarterTurnCount > 0 || pageField.text !== suggestedPageField.text
  useLeavePrompt({
    prompt: hasChanges || hasMorePhotos ? leavePrompt : null,
    isBlocked: isBusy,
    onDiscard,
  })

  return (
    // Not collapsable: a change of pointerEvents would otherwise reparent the view being captured.
    <View
      collapsable={false}
      className="flex-1"
      style={{ pointerEvents: isBusy ? "none" : "auto" }}
    >
      <MaskHeader
        title={title}
        subtitle={statusText}
        trailing={
          <IconButton
            icon={RotateCw}
            label={t("mask.rotate")}
            isDisabled={isBusy}
            onPress={rotatePhoto}
          />
        }
      />
      <View className="flex-1">
        <MaskCanvas mask={draft} brush={brush} dispatch={dispatch} bitmapRef={bitmapRef} />
        <KeyboardBackdrop />
      </View>
      <View className={READABLE_WIDTH_CLASSES}>
        <BrushToolbar
          brush={brush}
          onBrushChange={setBrush}
          canUndo={canUndo(draft)}
          onUndo={() => dispatch({ type: "undo" })}
        />
        <SelectionActions draft={draft} dispatch={dispatch} detection={detection} onSkip={onSkip} />
      </View>
      <ConfirmBar
        pageField={pageField}
        onPageChange={setTouchedPageField}
        isBusy={isBusy}
        onConfirm={confirmMask}
      />
    </View>
  )
}
