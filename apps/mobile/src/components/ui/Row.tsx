import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { Pressable, type PressHandler } from "./Pressable"
import { Text, type TextColor } from "./Text"
import { useHasLargeText } from "./useFontScale"

interface RowProps {
  title: string
  subtitle?: string
  subtitleColor?: TextColor
  leading?: ReactNode
  /** A text or a button beside the title. With large text it moves under the title. */
  detail?: ReactNode
  /** Must not be a control if `onPress` is given. */
  trailing?: ReactNode
  onPress?: PressHandler
  /** Full-width content under the title. */
  children?: ReactNode
}

const LINE_CLASSES = "min-h-13 flex-row items-center gap-3 px-3.5 py-2"

/** A row of a `Section`. */
export function Row({
  title,
  subtitle,
  subtitleColor = "muted-foreground",
  leading,
  detail,
  trailing,
  onPress,
  children,
}: RowProps): ReactNode {
  const hasLargeText = useHasLargeText()
  const line = (
    <>
      {leading}
      <View className="flex-1">
        <Text numberOfLines={2}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {hasLargeText && detail && <View className="items-start pt-1">{detail}</View>}
      </View>
      {!hasLargeText && detail && <View className="max-w-[50%]">{detail}</View>}
      {trailing}
    </>
  )
  return (
    <View className="border-t border-border">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={mergeClassNames(LINE_CLASSES, "active:bg-muted")}
        >
          {line}
        </Pressable>
      ) : (
        <View className={LINE_CLASSES}>{line}</View>
      )}
      {children ? <View className="px-3.5 pb-3">{children}</View> : null}
    </View>
  )
}
