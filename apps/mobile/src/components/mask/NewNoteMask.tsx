import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Spinner } from "@/components/ui/Spinner"
import { useCaptureSession } from "@/lib/capture/useCaptureSession"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { EMPTY_SELECTION } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"
import { type LeavePrompt, useLeavePrompt } from "@/lib/mask/useLeavePrompt"

import { MaskEditor } from "./MaskEditor"
import { MaskHeader } from "./MaskHeader"

interface LoadingMaskProps {
  title: string
  leavePrompt: LeavePrompt | null
  onDiscard: () => void
}

function LoadingMask({ title, leavePrompt, onDiscard }: LoadingMaskProps): ReactNode {
  const { t } = useTranslation()
  useLeavePrompt({ prompt: leavePrompt, onDiscard })
  return (
    <>
      <MaskHeader title={title} subtitle={t("mask.loading")} />
      <View className="flex-1 justify-center">
        <Spinner />
      </View>
    </>
  )
}

/** Turns the photos of one book into notes, one after another. */
export function NewNoteMask({ photos }: { photos: UnsavedPhoto[] }): ReactNode {
  const { t } = useTranslation()
  const library = useLibrary()
  const { photoIndex, preparedPage, finishPhoto, discardPhotos } = useCaptureSession(photos)

  const total = photos.length
  const title =
    total > 1 ? t("mask.reviewTitle", { position: photoIndex + 1, total }) : t("mask.title")
  const photoCount = total - photoIndex
  const hasMorePhotos = photoCount > 1
  const leavePrompt = hasMorePhotos
    ? { title: t("mask.leave.reviewTitle"), message: t("mask.leave.reviewMessage", { photoCount }) }
    : { title: t("mask.leave.title"), message: t("mask.leave.message") }

  if (!preparedPage) {
    return (
      <LoadingMask
        title={title}
        leavePrompt={hasMorePhotos ? leavePrompt : null}
        onDiscard={discardPhotos}
      />
    )
  }
  return (
    <MaskEditor
      key={photoIndex}
      title={title}
      initialMask={{ photo: preparedPage.photo, boxes: [], selection: EMPTY_SELECTION }}
      initialPage={preparedPage.initialPage}
      leavePrompt={leavePrompt}
      hasMorePhotos={hasMorePhotos}
      saveMask={mask => createPhotoNote(library, photos[photoIndex], mask)}
      onSaved={() => finishPhoto("saved")}
      onSkip={total > 1 ? () => finishPhoto("skipped") : undefined}
      onDiscard={discardPhotos}
    />
  )
}
