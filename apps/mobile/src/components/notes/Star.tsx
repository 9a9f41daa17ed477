import Star from "lucide-react-native/icons/star"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import type { Note } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { updateNote } from "@/lib/notes/repository"
import type { ColorToken } from "@/lib/theme/colors"

const STARRED_COLORS = { color: "excerpt-shadow", fillColor: "excerpt" } as const

/** Marks a starred note where the star cannot be changed. */
export function StarIcon({ size = 16 }: { size?: number }): ReactNode {
  return <Icon icon={Star} size={size} {...STARRED_COLORS} />
}

interface StarButtonProps {
  note: Note
  /** Of the outline while the note has no star. */
  color?: ColorToken
}

export function StarButton({ note: { id, isStarred }, color }: StarButtonProps): ReactNode {
  const { t } = useTranslation()
  const { write } = useWrite()
  return (
    <IconButton
      icon={Star}
      iconSize={20}
      label={t(isStarred ? "notes.star.remove" : "notes.star.add")}
      onPress={() =>
        write("notes.star", ({ database }) => updateNote(database, id, { isStarred: !isStarred }))
      }
      {...(isStarred ? STARRED_COLORS : { color })}
    />
  )
}
