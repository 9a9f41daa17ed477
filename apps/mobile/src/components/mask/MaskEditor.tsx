import RotateCwSquare from "lucide-react-native/icons/rotate-cw-square"
import { type ComponentRef, type ReactNode, useReducer, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { DEFAULT_BRUSH, isTap } from "@/lib/mask/brush"
import { describeMask } from "@/lib/mask/describeMask"
import { canUndo, createMaskDraft, type MaskedPhoto, reduceMaskDraft } from "@/lib/mask/maskDraft"
import { type PageField, parsePageField, suggestPageField } from "@/lib/mask/pageField"
import type { ConfirmedMask } from "@/lib/mask/repository"
import { getSelectionToStore } from "@/lib/mask/resolveMask"
import { rotateBoxes } from "@/lib/mask/rotation"
import { type LeavePrompt, useLeavePrompt } from "@/lib/mask/useLeavePrompt"
import { useMaskConfirmation } from "@/lib/mask/useMaskConfirmation"
import { usePassageDetection } from "@/lib/mask/usePassageDetection"
import { usePhotoRotation } from "@/lib/mask/usePhotoRotation"
import { useResolvedMask } from "@/lib/mask/useResolvedMask"
import { useThoughtRequest } from "@/lib/mask/useThoughtRequest"
import type { NotePage } from "@/lib/notes/pageLabel"
import { useSettings } from "@/lib/settings/queries"
import { countSplitNotes } from "@/lib/split/pairRemarks"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

import { BrushToolbar } from "./BrushToolbar"
import { ConfirmBar } from "./ConfirmBar"
import { KeyboardBackdrop } from "./KeyboardBackdrop"
import { MaskCanvas } from "./MaskCanvas"
import { MaskHeader } from "./MaskHeader"
import { NoteCountChoice } from "./NoteCountChoice"
import { SelectionPanel } from "./SelectionPanel"

interface MaskEditorProps {
  title: string
  initialMask: MaskedPhoto & { remarks: NormalizedRect[] }
  initialPage: NotePage
  leavePrompt: LeavePrompt
  /** The photo has no note yet, so leaving discards it. */
  isNewPhoto?: boolean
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
  isNewPhoto = false,
  saveMask,
  onSaved,
  onSkip,
  onDiscard,
}: MaskEditorProps): ReactNode {
  const { t } = useTranslation()
  const bitmapRef = useRef<ComponentRef<typeof View>>(null)
  const [draft, dispatch] = useReducer(reduceMaskDraft, initialMask, createMaskDraft)
  const [brush, setBrush] = useState(DEFAULT_BRUSH)
  const [typedPageField, setTypedPageField] = useState<PageField | null>(null)
  const suggestedPageField = suggestPageField(initialPage, draft.printedPage)
  const pageField = typedPageField ?? suggestedPageField

  const detection = usePassageDetection(draft, dispatch)
  const isDetected = detection.status === "done"
  const { mask, pageTextStatus, requestPageText } = useResolvedMask(
    draft,
    dispatch,
    detection.status
  )
  const saveWithThought = useThoughtRequest(draft, dispatch, isNewPhoto && isDetected)
  const remarks = draft.thought?.remarks ?? rotateBoxes(initialMask.remarks, draft.quarterTurnCount)
  const statusText = describeMask(t, detection.status, mask, remarks.length)
  useAnnouncement(statusText)

  const isSplitRequested = useSettings().isNotePerPassage && isNewPhoto
  const noteCount =
    isSplitRequested && mask.excerpt ? countSplitNotes(mask.excerpt, remarks, mask.photo) : 1

  const { rotatePhoto, isRotating } = usePhotoRotation(initialMask.photo, draft, dispatch)
  const { confirmMask, isSaving } = useMaskConfirmation({
    mask,
    bitmapRef,
    canDetectLater: detection.canDetectLater,
    isStored: !isNewPhoto,
    saveMask: excerptSource =>
      saveWithThought(thoughtRequest =>
        saveMask({
          ...draft,
          selection: getSelectionToStore(mask),
          excerptSource,
          thoughtRequest,
          isDetected,
          isSplitRequested,
          page: parsePageField(pageField) ?? initialPage,
        })
      ),
    onSaved,
  })
  // The server would read a tap as a dot, and not as the sentence that it selects.
  const isAwaitingSentence = pageTextStatus === "running" && mask.unresolvedEdits.some(isTap)
  const isBusy = isRotating || isSaving
  const hasChanges =
    canUndo(draft) || draft.quarterTurnCount > 0 || pageField.text !== suggestedPageField.text
  useLeavePrompt({
    prompt: hasChanges || isNewPhoto ? leavePrompt : null,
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
          <>
            {onSkip && (
              <Button
                isInBar
                variant="plain"
                size="small"
                label={t("mask.skip")}
                onPress={onSkip}
              />
            )}
            <IconButton
              icon={RotateCwSquare}
              label={t("mask.rotate")}
              isDisabled={isBusy}
              onPress={rotatePhoto}
            />
          </>
        }
      />
      <View className="flex-1">
        <MaskCanvas
          mask={mask}
          remarks={remarks}
          brush={brush}
          onEdit={edit => dispatch({ type: "addEdit", edit })}
          onListSentences={pageTextStatus === "idle" ? requestPageText : undefined}
          bitmapRef={bitmapRef}
        />
        <KeyboardBackdrop />
      </View>
      <View className={READABLE_WIDTH_CLASSES}>
        <SelectionPanel
          mask={mask}
          detection={detection}
          pageTextStatus={pageTextStatus}
          hasUnreadableText={[draft.detection, draft.pageText].some(
            response => response?.hasUnreadableText
          )}
        >
          {isNewPhoto && mask.passages.length > 1 && <NoteCountChoice />}
        </SelectionPanel>
        <BrushToolbar draft={draft} dispatch={dispatch} brush={brush} onBrushChange={setBrush} />
      </View>
      <ConfirmBar
        pageField={pageField}
        onPageChange={setTypedPageField}
        noteCount={noteCount}
        isBusy={isBusy || isAwaitingSentence}
        onConfirm={confirmMask}
      />
    </View>
  )
}
