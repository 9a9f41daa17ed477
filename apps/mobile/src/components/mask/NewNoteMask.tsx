import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Spinner } from "@/components/ui/Spinner"
import { useCaptureSession } from "@/lib/capture/useCaptureSession"
import { useLibrary } from "@/lib/library/LibraryContext"
import { EMPTY_SELECTION } from "@/lib/mask/passages"
import { createPhotoNote } from "@/lib/mask/repository"

import { MaskEditor } from "./MaskEditor"
import { MaskHeader } from "./MaskHeader"

interface NewNoteMaskProps {
  bookId: string
  photoUris: string[]
}

/** Turns a picker's photos into notes, one after another. */
export function NewNoteMask({ bookId, photoUris }: NewNoteMaskProps): ReactNode {
  const { t } = useTranslation()
  const library = useLibrary()
  const { photoIndex, preparedPage, finishPhoto } = useCaptureSession(bookId, photoUris)

  const total = photoUris.length
  const title =
    total > 1 ? t("mask.reviewTitle", { position: photoIndex + 1, total }) : t("mask.title")
  if (!preparedPage) {
    return (
      <>
        <MaskHeader title={title} subtitle={t("mask.loading")} />
        <View className="flex-1 justify-center">
          <Spinner />
        </View>
      </>
    )
  }

  const photoCount = total - photoIndex
  const hasMorePhotos = photoCount > 1
  const leavePrompt = hasMorePhotos
    ? { title: t("mask.leave.reviewTitle"), message: t("mask.leave.reviewMessage", { photoCount }) }
    : { title: t("mask.leave.title"), message: t("mask.leave.message") }
  return (
    <MaskEditor
      key={photoIndex}
      title={title}
      initialMask={{ photo: preparedPage.photo, boxes: [], selection: EMPTY_SELECTION }}
      initialPage={preparedPage.initialPage}
      leavePrompt={leavePrompt}
      hasMorePhotos={hasMorePhotos}
      saveMask={mask => createPhotoNote(library, bookId, mask)}
      onSaved={finishPhoto}
      onSkip={total > 1 ? () => finishPhoto(null) : undefined}
    />
  )
}
