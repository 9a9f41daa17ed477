import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { Pressable } from "./Pressable"
import { MAX_FONT_SCALE, Text } from "./Text"
import { useHasLargeText } from "./useFontScale"

/** Keeps two labels on one line of a small phone. */
const MAX_BAR_LABEL_FONT_SCALE = 1.2

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** Takes the width of its labels, not of its parent. */
  isCompact?: boolean
  /** Keeps one row with large text, and scales its labels less. */
  isInBar?: boolean
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  isInBar = false,
}: SegmentedControlProps<Value>): ReactNode {
  const isColumn = useHasLargeText() && !isCompact && !isInBar
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames("rounded-lg bg-muted", !isColumn && "flex-row")}
    >
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-11 justify-center p-2 active:opacity-60",
              isCompact ? "min-w-14" : !isColumn && "flex-1"
            )}
          >
            {isSelected && (
              <View className="absolute inset-[3px] rounded-[9px] border border-border bg-background" />
            )}
            <Text
              variant="caption"
              maxFontSizeMultiplier={isInBar ? MAX_BAR_LABEL_FONT_SCALE : MAX_FONT_SCALE}
              className={mergeClassNames("text-center", isSelected && "font-sans-semibold")}
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
