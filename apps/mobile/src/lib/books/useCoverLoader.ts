import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { showErrorToast } from "@/lib/feedback/toast"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { useLibrary } from "@/lib/library/LibraryContext"

import { type Cover, MAX_COVER_EDGE_PX } from "./cover"

const DOWNLOAD_TIMEOUT_MS = 10_000

interface CoverLoader {
  isLoading: boolean
  loadCover: (url: string) => void
  cancelLoad: () => void
}

/** Turns a remote image into a temporary cover. Of overlapping loads the last one wins. */
export function useCoverLoader(onLoaded: (cover: Cover) => void): CoverLoader {
  const { t } = useTranslation()
  const { errorLog, files, images } = useLibrary()
  const { mutate, reset, isPending } = useMutation({
    networkMode: "always",
    mutationFn: async (url: string) => {
      const uri = await files.downloadFile(url, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS))
      return images
        .encodeJpeg(uri, MAX_COVER_EDGE_PX)
        .finally(() => deleteTemporaryFiles(files, [uri]))
    },
  })

  function loadCover(url: string): void {
    mutate(url, {
      onSuccess: ({ uri }) => onLoaded({ kind: "temporary", uri }),
      onError: error => {
        errorLog.recordError("books.downloadCover", error)
        showErrorToast(t("books.form.coverDownloadFailed"))
      },
    })
  }

  return { isLoading: isPending, loadCover, cancelLoad: reset }
}
