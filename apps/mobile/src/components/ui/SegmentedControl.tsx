import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { Pressable } from "./Pressable"
import { Text } from "./Text"

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** Takes the width of its labels, not of its parent. */
  isCompact?: boolean
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-lg bg-muted">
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
              isCompact ? "min-w-14" : "flex-1"
            )}
          >
            {isSelected && (
              <View className="absolute inset-[3px] rounded-[9px] border border-border bg-background" />
            )}
            <Text
              variant="caption"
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
