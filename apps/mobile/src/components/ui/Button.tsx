import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { Icon } from "./Icon"
import { Pressable, type PressHandler } from "./Pressable"
import { Spinner } from "./Spinner"
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, Text, type TextColor } from "./Text"

/** "primary" and "thought" are raised, for the one action that is due. */
export type ButtonVariant =
  "primary" | "thought" | "secondary" | "attention" | "destructive" | "plain"

interface ButtonAppearance {
  faceClassName: string
  edgeClassName?: string
  color: TextColor
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: {
    faceClassName: "bg-excerpt",
    edgeClassName: "bg-excerpt-shadow",
    color: "excerpt-label",
  },
  thought: {
    faceClassName: "bg-thought",
    edgeClassName: "bg-thought-shadow",
    color: "thought-label",
  },
  secondary: { faceClassName: "bg-muted", color: "foreground" },
  attention: { faceClassName: "bg-thought-surface", color: "thought-foreground" },
  destructive: { faceClassName: "bg-destructive-surface", color: "destructive-foreground" },
  plain: { faceClassName: "px-3", color: "foreground" },
}

interface ButtonProps {
  label: string
  onPress: PressHandler
  /** Replaces `label` for screen readers, where two buttons show the same text. */
  accessibilityLabel?: string
  icon?: LucideIcon
  variant?: ButtonVariant
  size?: "regular" | "small"
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  /** In a bar that stays on the screen, large text scales the label less. */
  isInBar?: boolean
  /** Positions the button in its parent. */
  className?: string
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = "secondary",
  size = "regular",
  isDisabled = false,
  isBusy = false,
  isInBar = false,
  className,
}: ButtonProps): ReactNode {
  const { faceClassName, edgeClassName, color } = APPEARANCES[variant]
  const isRaised = edgeClassName !== undefined
  const isSmall = size === "small"
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      // Android otherwise fades each child separately, and the edge shows through the face.
      needsOffscreenAlphaCompositing={isRaised}
      onPress={onPress}
      className={mergeClassNames(
        isSmall ? "min-h-11" : "min-h-13",
        isRaised && "pb-1",
        isDisabled && "opacity-40",
        className
      )}
    >
      {({ pressed }) => (
        <>
          {isRaised && (
            <View
              className={mergeClassNames(
                "absolute inset-x-0 top-1 bottom-0 rounded-xl",
                edgeClassName
              )}
            />
          )}
          <View
            className={mergeClassNames(
              "flex-row items-center justify-center rounded-xl py-1.5",
              isSmall ? "min-h-11 gap-1.5 px-3" : "min-h-13 gap-2 px-4",
              isSmall && isRaised && "min-h-10",
              faceClassName,
              pressed && (isRaised ? "top-1" : "opacity-60")
            )}
          >
            {isBusy ? (
              <Spinner color={color} />
            ) : (
              icon && <Icon icon={icon} color={color} size={isSmall ? 18 : 20} />
            )}
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
              className={mergeClassNames(
                "shrink text-center",
                isRaised && !isSmall && "text-[17px] leading-[22px]"
              )}
            >
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  )
}
