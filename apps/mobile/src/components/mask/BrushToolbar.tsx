import Eraser from "lucide-react-native/icons/eraser"
import Highlighter from "lucide-react-native/icons/highlighter"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { Dispatch, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { type Brush, BRUSH_SIZES, BRUSH_WIDTHS, type BrushSize } from "@/lib/mask/brush"
import { canClear, canUndo, type MaskAction, type MaskDraft } from "@/lib/mask/maskDraft"
import { mergeClassNames } from "@/lib/theme/classNames"

const TOOLS = [
  { tool: "paint", icon: Highlighter },
  { tool: "erase", icon: Eraser },
] as const

const DOT_CLASSES: Record<BrushSize, string> = {
  small: "size-1.5",
  medium: "size-3",
  large: "size-5",
}

/** Six controls share one row. */
const MAX_LABEL_FONT_SCALE = 1.1

interface BrushProps {
  brush: Brush
  onBrushChange: (brush: Brush) => void
}

function ToolOptions({ brush, onBrushChange }: BrushProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t("mask.tool")} className="flex-row">
      {TOOLS.map(({ tool, icon }) => (
        <Pressable
          key={tool}
          role="radio"
          aria-label={t(`mask.tools.${tool}`)}
          aria-checked={brush.tool === tool}
          onPress={() => onBrushChange({ ...brush, tool })}
          className={mergeClassNames(
            "size-11 items-center justify-center rounded-lg active:opacity-50",
            brush.tool === tool && "bg-excerpt-surface"
          )}
        >
          <Icon
            icon={icon}
            size={22}
            color={brush.tool === tool ? "excerpt-foreground" : "foreground"}
          />
        </Pressable>
      ))}
    </View>
  )
}

/** Each press switches to the next size. */
function SizeButton({ brush, onBrushChange }: BrushProps): ReactNode {
  const { t } = useTranslation()
  const sizeIndex = BRUSH_SIZES.findIndex(size => BRUSH_WIDTHS[size] === brush.width)
  const size = BRUSH_SIZES[sizeIndex]
  const nextSize = BRUSH_SIZES[(sizeIndex + 1) % BRUSH_SIZES.length]
  return (
    <Pressable
      role="button"
      aria-label={t("mask.brushSize", { size: t(`mask.brushSizes.${size}`) })}
      onPress={() => onBrushChange({ ...brush, width: BRUSH_WIDTHS[nextSize] })}
      className="size-11 items-center justify-center active:opacity-50"
    >
      <View className="size-6.5 items-center justify-center rounded-full border border-muted-foreground">
        <View className={mergeClassNames("rounded-full bg-foreground", DOT_CLASSES[size])} />
      </View>
    </Pressable>
  )
}

interface TextActionProps {
  label: string
  isDisabled: boolean
  onPress: () => void
  className?: string
}

function TextAction({ label, isDisabled, onPress, className }: TextActionProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        "min-h-11 min-w-11 justify-center px-2 active:opacity-50",
        isDisabled && "opacity-30",
        className
      )}
    >
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}

interface BrushToolbarProps extends BrushProps {
  draft: MaskDraft
  dispatch: Dispatch<MaskAction>
}

export function BrushToolbar({ draft, dispatch, ...brushProps }: BrushToolbarProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center pr-2 pl-4">
      <ToolOptions {...brushProps} />
      <SizeButton {...brushProps} />
      <IconButton
        icon={Undo2}
        label={t("mask.undo")}
        isDisabled={!canUndo(draft)}
        onPress={() => dispatch({ type: "undo" })}
      />
      <TextAction
        label={t("mask.useDetected")}
        isDisabled={draft.boxes.length === 0}
        onPress={() => dispatch({ type: "useDetected" })}
        className="ml-auto shrink px-0"
      />
      <TextAction
        label={t("mask.clear")}
        isDisabled={!canClear(draft)}
        onPress={() => dispatch({ type: "clear" })}
      />
    </View>
  )
}
