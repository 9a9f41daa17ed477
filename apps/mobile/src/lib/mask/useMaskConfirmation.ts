import { type ComponentRef, type RefObject, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, type View } from "react-native"

import { useWrite } from "@/lib/database/useWrite"
import { askChoice, type DialogChoice } from "@/lib/feedback/dialog"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { useLibrary } from "@/lib/library/LibraryContext"

import { getMaskBounds } from "./maskBounds"
import type { ExcerptSource } from "./repository"
import type { ResolvedMask } from "./resolveMask"

type EmptyMaskChoice = "detect" | "none"

interface MaskConfirmationOptions {
  mask: ResolvedMask
  /** The view that shows `mask` in black and white. */
  bitmapRef: RefObject<ComponentRef<typeof View> | null>
  /** Whether the question about an empty mask offers "Find highlights later". */
  canDetectLater: boolean
  /** Whether an empty mask deletes an existing excerpt. */
  isStored: boolean
  saveMask: (excerptSource: ExcerptSource) => Promise<void>
  onSaved: () => void
}

interface MaskConfirmation {
  confirmMask: () => Promise<void>
  /** Stays true after a successful save, while the screen closes. */
  isSaving: boolean
}

export function useMaskConfirmation({
  mask: { photo, boxes, selection, excerpt },
  bitmapRef,
  canDetectLater,
  isStored,
  saveMask,
  onSaved,
}: MaskConfirmationOptions): MaskConfirmation {
  const { t } = useTranslation()
  const { files, images, system } = useLibrary()
  const { write, isWriting } = useWrite()
  const [isSaved, setIsSaved] = useState(false)

  async function saveWithPng(): Promise<void> {
    if (!bitmapRef.current) throw new Error("bitmapRef is null; the mask view is not mounted")
    const size = { width: photo.width, height: photo.height }
    const { uri: pngUri } = await images.captureView(bitmapRef.current, size)
    const source: ExcerptSource = excerpt
      ? { kind: "words", pngUri, excerpt }
      : { kind: "mask", pngUri }
    return saveMask(source).finally(() => deleteTemporaryFiles(files, [pngUri]))
  }

  function askAboutEmptyMask(): Promise<EmptyMaskChoice | null> {
    const thoughtOnly = { value: "none", label: t("mask.empty.thoughtOnly") } as const
    const detectLater = { value: "detect", label: t("mask.empty.detectLater") } as const
    const choices: DialogChoice<EmptyMaskChoice>[] = canDetectLater
      ? [{ ...detectLater, variant: "primary" }, thoughtOnly]
      : [{ ...thoughtOnly, variant: "primary" }]
    const message = canDetectLater ? t("mask.empty.undetectedMessage") : t("mask.empty.message")
    return askChoice({
      title: t("mask.empty.title"),
      message: isStored ? t("mask.empty.storedMessage") : message,
      choices,
      cancelLabel: t("mask.keepMarking"),
    })
  }

  async function confirmMask(): Promise<void> {
    Keyboard.dismiss()
    const isEmpty = excerpt
      ? excerpt.words.length === 0
      : getMaskBounds(boxes, selection, photo) === null
    const kind = isEmpty ? await askAboutEmptyMask() : "mask"
    if (kind === null) return

    const isWritten = await write("mask.save", () =>
      kind === "mask" ? saveWithPng() : saveMask({ kind })
    )
    system.playHaptic(isWritten ? "success" : "error")
    setIsSaved(isWritten)
    if (isWritten) onSaved()
  }

  return { confirmMask, isSaving: isWriting || isSaved }
}
