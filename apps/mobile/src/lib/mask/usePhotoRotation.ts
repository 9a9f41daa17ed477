import { useMutation } from "@tanstack/react-query"
import { type Dispatch, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { hideToast, showErrorToast } from "@/lib/feedback/toast"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { ImageFile } from "@/services/imageProcessor"

import { getNextQuarterTurnCount, type MaskAction, type MaskDraft } from "./maskDraft"

interface PhotoRotation {
  rotatePhoto: () => void
  isRotating: boolean
}

/** Every turn starts from `originalPhoto`, so JPEG losses do not add up. */
export function usePhotoRotation(
  originalPhoto: ImageFile,
  draft: MaskDraft,
  dispatch: Dispatch<MaskAction>
): PhotoRotation {
  const { t } = useTranslation()
  const { errorLog, files, images } = useLibrary()

  const { mutate, isPending } = useMutation({
    mutationFn: async (quarterTurnCount: number) =>
      quarterTurnCount === 0
        ? originalPhoto
        : images.rotateImage(originalPhoto.uri, quarterTurnCount),
    networkMode: "always",
    onMutate: hideToast,
    onSuccess: rotatedPhoto => dispatch({ type: "rotate", rotatedPhoto }),
    onError: error => {
      errorLog.recordError("mask.rotate", error)
      showErrorToast(t("mask.rotateFailed"))
    },
  })

  const rotatedUri = draft.quarterTurnCount === 0 ? null : draft.photo.uri
  useEffect(() => {
    if (rotatedUri !== null) return () => void deleteTemporaryFiles(files, [rotatedUri])
  }, [files, rotatedUri])

  return { rotatePhoto: () => mutate(getNextQuarterTurnCount(draft)), isRotating: isPending }
}
