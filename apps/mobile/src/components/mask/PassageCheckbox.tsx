import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Pressable } from "@/components/ui/Pressable"
import { getPassageBounds, type Passage } from "@/lib/mask/passages"

interface PassageCheckboxProps {
  passage: Passage
  isChecked: boolean
  onToggle: () => void
}

/** Presents a passage to screen readers. Touches pass through it to the brush. */
export function PassageCheckbox({ passage, isChecked, onToggle }: PassageCheckboxProps): ReactNode {
  const { t } = useTranslation()
  const { x, y, w, h } = getPassageBounds(passage)
  return (
    <Pressable
      role="checkbox"
      aria-label={passage.text || t("mask.passage", { position: passage.index + 1 })}
      aria-checked={isChecked}
      onPress={onToggle}
      // Without this handler VoiceOver would send a touch, which can miss the passage's boxes.
      onAccessibilityTap={onToggle}
      className="pointer-events-none absolute"
      style={{
        left: `${x * 100}%`,
        top: `${y * 100}%`,
        width: `${w * 100}%`,
        height: `${h * 100}%`,
      }}
    />
  )
}
