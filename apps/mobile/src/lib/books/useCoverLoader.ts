import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { preparePhoto } from "@/lib/capture/preparePhoto"
import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"

import type { Cover } from "./cover"

/** Sharp on a tablet's shelf, and small enough for a list to decode. */
const MAX_COVER_EDGE_PX = 720
const DOWNLOAD_TIMEOUT_MS = 10_000

export type CoverSource = { pickerUri: string } | { url: string }

interface CoverLoader {
  isLoading: boolean
  loadCover: (source: CoverSource) => void
  cancelLoad: () => void
}

/** Turns a picked or remote image into a temporary cover. Of overlapping loads the last one wins. */
export function useCoverLoader(onLoaded: (cover: Cover) => void): CoverLoader {
  const { t } = useTranslation()
  const library = useLibrary()
  const { mutate, reset, isPending } = useMutation({
    networkMode: "always",
    mutationFn: async (source: CoverSource) => {
      const uri =
        "url" in source
          ? await library.files.downloadFile(source.url, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS))
          : source.pickerUri
      return preparePhoto(library, uri, MAX_COVER_EDGE_PX)
    },
  })

  function loadCover(source: CoverSource): void {
    const errorKey = "url" in source ? "coverDownloadFailed" : "coverUnreadable"
    mutate(source, {
      onSuccess: ({ uri }) => onLoaded({ kind: "temporary", uri }),
      onError: () => showErrorToast(t(`books.form.${errorKey}`)),
    })
  }

  return { isLoading: isPending, loadCover, cancelLoad: reset }
}
