import Folder from "lucide-react-native/icons/folder"
import FolderOpen from "lucide-react-native/icons/folder-open"
import Unlink from "lucide-react-native/icons/unlink"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { describeDirectory, type VaultDefaults } from "@/lib/vault/describeTarget"
import { chooseDirectory, clearDirectory } from "@/lib/vault/directoryActions"

import { ROW_ICON_WIDTH_PT, VaultChoiceRow } from "./VaultChoiceRow"

export function VaultDirectoryRow({ defaults }: { defaults: VaultDefaults }): ReactNode {
  const { t } = useTranslation()
  const isAccessLost = defaults.directory?.isAccessLost ?? false
  const chooseLabel = t("vault.directory.choose")
  return (
    <VaultChoiceRow
      title={t("vault.directory.title")}
      subtitle={describeDirectory(t, defaults)}
      leading={<Icon icon={Folder} size={ROW_ICON_WIDTH_PT} />}
      menuTitle={defaults.directory?.displayName ?? null}
      hasError={isAccessLost}
      isAccessLost={isAccessLost}
      chooseAction={{ label: chooseLabel, icon: FolderOpen, applyChange: chooseDirectory }}
      chooseAccessibilityLabel={chooseLabel}
      otherActions={[
        {
          label: t("vault.directory.remove"),
          icon: Unlink,
          variant: "destructive",
          applyChange: clearDirectory,
        },
      ]}
    />
  )
}
