import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Pressable, type PressableProps } from "@/components/ui/Pressable"
import { getBounds } from "@/lib/mask/passages"
import type { ToggleTarget } from "@/lib/mask/resolveMask"
import type { NormalizedRect } from "@/lib/zoom/zoomTransform"

const BOTTOM_MARGIN = { x: 0, y: 0.85, w: 1, h: 0.15 }

interface PhotoControlProps extends PressableProps {
  bounds: NormalizedRect
}

function PhotoControl({ bounds: { x, y, w, h }, ...props }: PhotoControlProps): ReactNode {
  return (
    <Pressable
      {...props}
      // Without this handler VoiceOver would send a touch, which can miss the target's words.
      onAccessibilityTap={props.onPress}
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

interface ScreenReaderControlsProps {
  targets: ToggleTarget[]
  onToggle: (target: ToggleTarget) => void
  /** Set while the page's sentences can be requested. */
  onListSentences?: () => void
}

/** Presents passages and sentences to screen readers. Touches pass through them to the brush. */
export function ScreenReaderControls({
  targets,
  onToggle,
  onListSentences,
}: ScreenReaderControlsProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {targets.map(target => (
        <PhotoControl
          key={`${target.kind} ${target.index}`}
          role="checkbox"
          aria-label={target.text || t("mask.passage", { position: target.index + 1 })}
          aria-checked={target.isSelected}
          bounds={getBounds(target.boxes)}
          onPress={() => onToggle(target)}
        />
      ))}
      {onListSentences && (
        <PhotoControl
          role="button"
          aria-label={t("mask.listSentences")}
          bounds={BOTTOM_MARGIN}
          onPress={onListSentences}
        />
      )}
    </>
  )
}
