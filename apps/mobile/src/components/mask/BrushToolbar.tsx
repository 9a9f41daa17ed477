import Eraser from "lucide-react-native/icons/eraser"
import Highlighter from "lucide-react-native/icons/highlighter"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { Pressable } from "@/components/ui/Pressable"
import { type Brush, BRUSH_SIZES, BRUSH_WIDTHS, type BrushSize } from "@/lib/mask/brush"
import { mergeClassNames } from "@/lib/theme/classNames"

const TOOLS = [
  { tool: "paint", icon: Highlighter },
  { tool: "erase", icon: Eraser },
] as const

const DOT_CLASSES: Record<BrushSize, string> = {
  small: "size-2",
  medium: "size-3",
  large: "size-5",
}

interface OptionProps {
  label: string
  isChecked: boolean
  checkedClassName: string
  onPress: () => void
  children: ReactNode
}

function Option({ label, isChecked, checkedClassName, onPress, children }: OptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={mergeClassNames(
        "size-12 items-center justify-center rounded-lg active:opacity-50",
        isChecked && checkedClassName
      )}
    >
      {children}
    </Pressable>
  )
}

interface BrushToolbarProps {
  brush: Brush
  onBrushChange: (brush: Brush) => void
  canUndo: boolean
  onUndo: () => void
}

export function BrushToolbar({
  brush,
  onBrushChange,
  canUndo,
  onUndo,
}: BrushToolbarProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center justify-between px-3 pt-2">
      <View role="radiogroup" aria-label={t("mask.tool")} className="flex-row">
        {TOOLS.map(({ tool, icon }) => (
          <Option
            key={tool}
            label={t(`mask.tools.${tool}`)}
            isChecked={brush.tool === tool}
            checkedClassName="bg-excerpt-surface"
            onPress={() => onBrushChange({ ...brush, tool })}
          >
            <Icon
              icon={icon}
              size={24}
              color={brush.tool === tool ? "excerpt-foreground" : "foreground"}
            />
          </Option>
        ))}
      </View>
      <View role="radiogroup" aria-label={t("mask.brushSize")} className="flex-row">
        {BRUSH_SIZES.map(size => (
          <Option
            key={size}
            label={t(`mask.brushSizes.${size}`)}
            isChecked={brush.width === BRUSH_WIDTHS[size]}
            checkedClassName="bg-muted"
            onPress={() => onBrushChange({ ...brush, width: BRUSH_WIDTHS[size] })}
          >
            <View
              className={mergeClassNames(
                "rounded-full",
                DOT_CLASSES[size],
                brush.width === BRUSH_WIDTHS[size] ? "bg-foreground" : "bg-muted-foreground"
              )}
            />
          </Option>
        ))}
      </View>
      <IconButton icon={Undo2} label={t("mask.undo")} isDisabled={!canUndo} onPress={onUndo} />
    </View>
  )
}
