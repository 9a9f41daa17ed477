import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { beginAttempt, showErrorToast } from "@/lib/feedback/toast"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { useLibrary } from "@/lib/library/LibraryContext"

import { type Cover, MAX_COVER_EDGE_PX } from "./cover"

const DOWNLOAD_TIMEOUT_MS = 10_000
const OPERATION = "books.downloadCover"

interface ResultCover {
  /** Null during a download, and after one that failed. */
  cover: Cover | null
  isLoading: boolean
  loadCover: (url: string) => void
  /** Also ignores a running download. */
  clearCover: () => void
}

/** The cover of the chosen search result, as a temporary file. */
export function useResultCover(): ResultCover {
  const { t } = useTranslation()
  const { errorLog, files, images } = useLibrary()
  const { data, mutate, reset, isPending } = useMutation({
    networkMode: "always",
    mutationFn: async (url: string): Promise<Cover> => {
      const downloadUri = await files.downloadFile(url, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS))
      const { uri } = await images
        .encodeJpeg(downloadUri, MAX_COVER_EDGE_PX)
        .finally(() => deleteTemporaryFiles(files, [downloadUri]))
      return { kind: "temporary", uri }
    },
  })

  function loadCover(url: string): void {
    const endAttempt = beginAttempt(OPERATION)
    mutate(url, {
      onError: error => {
        errorLog.recordError(OPERATION, error)
        showErrorToast(t("books.form.coverDownloadFailed"))
      },
      onSettled: endAttempt,
    })
  }

  return { cover: data ?? null, isLoading: isPending, loadCover, clearCover: reset }
}
