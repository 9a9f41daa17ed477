import Images from "lucide-react-native/icons/images"
import Settings from "lucide-react-native/icons/settings"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"

/** Both resolve to URIs for `preparePhoto`, or to none after a cancel or a reported failure. */
export interface PhotoPickerActions {
  /** Without the camera permission it offers the library, for up to `maxLibraryCount` photos. */
  takePhoto: (maxLibraryCount?: number) => Promise<string[]>
  pickPhotos: (maxCount: number) => Promise<string[]>
}

export function usePhotoPicker(): PhotoPickerActions {
  const { t } = useTranslation()
  const { photos, system } = useLibrary()

  async function pickPhotos(maxCount: number): Promise<string[]> {
    try {
      return await photos.pickPhotos(maxCount)
    } catch {
      showErrorToast(t("capture.libraryFailed"))
      return []
    }
  }

  async function explainDeniedPermission(maxLibraryCount: number): Promise<string[]> {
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
    return choice === "library" ? pickPhotos(maxLibraryCount) : []
  }

  async function takePhoto(maxLibraryCount = 1): Promise<string[]> {
    try {
      const result = await photos.takePhoto()
      if (result.status === "captured") return [result.uri]
      if (result.status === "denied") return await explainDeniedPermission(maxLibraryCount)
    } catch {
      showErrorToast(t("capture.cameraFailed"))
    }
    return []
  }

  return { takePhoto, pickPhotos }
}
