import Images from "lucide-react-native/icons/images"
import Settings from "lucide-react-native/icons/settings"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import { hideToast, showErrorToast } from "@/lib/feedback/toast"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"

import { type PickerRequest, runPicker } from "./pendingPicker"
import { hasSpaceForPhoto } from "./photoFailures"

export type PhotoSource = "camera" | "library"

/**
 * Resolves to no photos after a cancel or a reported failure. `maxCount` limits the library, which
 * is also offered if the camera permission is denied.
 */
export type PickPhotos = (
  source: PhotoSource,
  request: PickerRequest,
  maxCount: number
) => Promise<UnsavedPhoto[]>

export function usePhotoPicker(): PickPhotos {
  const { t } = useTranslation()
  const library = useLibrary()
  const { errorLog, files, photos, system } = library

  async function explainDeniedPermission(maxCount: number): Promise<string[]> {
    const choice = await askChoice({
      title: t("capture.denied.title"),
      message: t("capture.denied.message"),
      choices: [
        {
          value: "settings",
          label: t("capture.denied.openSettings"),
          icon: Settings,
          variant: "primary",
        },
        { value: "library", label: t("capture.denied.chooseFromLibrary"), icon: Images },
      ],
    })
    if (choice === "settings") await system.openAppSettings()
    return choice === "library" ? photos.pickPhotos(maxCount) : []
  }

  async function openPicker(source: PhotoSource, maxCount: number): Promise<string[]> {
    if (source === "library") return photos.pickPhotos(maxCount)
    const result = await photos.takePhoto()
    if (result.status === "denied") return explainDeniedPermission(maxCount)
    return result.status === "captured" ? [result.uri] : []
  }

  return async (source, request, maxCount) => {
    hideToast()
    try {
      if (await hasSpaceForPhoto(files)) {
        return await runPicker(library, request, () => openPicker(source, maxCount))
      }
      showErrorToast(t("capture.noSpace"))
    } catch (error) {
      errorLog.recordError("capture.pickPhotos", error)
      showErrorToast(t(`capture.${source}Failed`))
    }
    return []
  }
}
