import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import type { Note } from "@/lib/database/schema"
import { listPassageTexts } from "@/lib/sharing/passage"
import { usePassageSharing } from "@/lib/sharing/usePassageSharing"

import { StarButton } from "./Star"

/** Lies over the end of a `ReadNote`'s last line: a screen reader reaches no button inside another. */
export function ReadNoteActions({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const sharePassage = usePassageSharing()
  return (
    <View className="absolute right-1 bottom-0 flex-row">
      {listPassageTexts(note).length > 0 && (
        <IconButton
          icon={Share}
          iconSize={19}
          color="muted-foreground"
          label={t("sharing.action")}
          onPress={() => sharePassage(note.id)}
        />
      )}
      <StarButton note={note} color="muted-foreground" />
    </View>
  )
}
