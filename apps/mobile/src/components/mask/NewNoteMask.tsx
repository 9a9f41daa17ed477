import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Spinner } from "@/components/ui/Spinner"
import { type CaptureSession, useCaptureSession } from "@/lib/capture/useCaptureSession"
import { usePreparedPhoto } from "@/lib/capture/usePreparedPhoto"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNextPage } from "@/lib/mask/pageField"
import { EMPTY_SELECTION } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"
import { type LeavePrompt, useLeavePrompt } from "@/lib/mask/useLeavePrompt"

import { MaskEditor } from "./MaskEditor"
import { MaskHeader } from "./MaskHeader"

interface LoadingMaskProps {
  title: string
  leavePrompt: LeavePrompt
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

interface PhotoMaskProps {
  photos: UnsavedPhoto[]
  session: CaptureSession
}

function PhotoMask({ photos, session }: PhotoMaskProps): ReactNode {
  const { t } = useTranslation()
  const library = useLibrary()
  const { photoIndex, openNextPhoto, finishPhoto, discardRemainingPhotos } = session
  const photo = photos[photoIndex]
  const preparedPhoto = usePreparedPhoto(photo, photos, openNextPhoto)
  const [initialPage] = useState(() => getNextPage(library.database, photo.bookId))

  const total = photos.length
  const title =
    total > 1 ? t("mask.reviewTitle", { position: photoIndex + 1, total }) : t("mask.title")
  const photoCount = total - photoIndex
  const hasMorePhotos = photoCount > 1
  const leavePrompt = hasMorePhotos
    ? { title: t("mask.leave.reviewTitle"), message: t("mask.leave.reviewMessage", { photoCount }) }
    : { title: t("mask.leave.title"), message: t("mask.leave.message") }

  if (!preparedPhoto) {
    return (
      <LoadingMask title={title} leavePrompt={leavePrompt} onDiscard={discardRemainingPhotos} />
    )
  }
  return (
    <MaskEditor
      title={title}
      initialMask={{ photo: preparedPhoto, boxes: [], selection: EMPTY_SELECTION, remarks: [] }}
      initialPage={initialPage}
      leavePrompt={leavePrompt}
      isNewPhoto
      saveMask={mask => createPhotoNote(library, photo, mask)}
      onSaved={finishPhoto}
      onSkip={total > 1 ? finishPhoto : undefined}
      onDiscard={discardRemainingPhotos}
    />
  )
}

/** Turns the photos of one book into notes, one after another. */
export function NewNoteMask({ photos }: { photos: UnsavedPhoto[] }): ReactNode {
  const session = useCaptureSession(photos)
  return <PhotoMask key={session.photoIndex} photos={photos} session={session} />
}
