import { Children, type ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"
import { getSemiboldFallback } from "@/lib/theme/fonts"

/** The type scale. The author's words are set in the serif, the reader's in the sans. */
export const TEXT_VARIANT_CLASSES = {
  display: "font-serif-semibold text-[32px] leading-[44px]",
  title: "font-serif-semibold text-[24px] leading-[32px]",
  excerpt: "font-serif text-[17px] leading-[26px]",
  heading: "font-sans-semibold text-[18px] leading-[24px]",
  body: "font-sans text-[16px] leading-[23px]",
  label: "font-sans-semibold text-[15px] leading-[20px]",
  secondary: "font-sans text-[15px] leading-[21px]",
  captionStrong: "font-sans-semibold text-[13px] leading-[18px]",
  caption: "font-sans text-[13px] leading-[18px]",
} as const

const TEXT_COLOR_CLASSES = {
  foreground: "text-foreground",
  background: "text-background",
  "muted-foreground": "text-muted-foreground",
  "excerpt-label": "text-excerpt-label",
  "excerpt-foreground": "text-excerpt-foreground",
  "thought-label": "text-thought-label",
  "thought-foreground": "text-thought-foreground",
  "destructive-foreground": "text-destructive-foreground",
  "success-foreground": "text-success-foreground",
} as const

export const MAX_FONT_SCALE = 2
/** For a bar that stays on the screen, and must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.4

export type TextVariant = keyof typeof TEXT_VARIANT_CLASSES
export type TextColor = keyof typeof TEXT_COLOR_CLASSES

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: TextColor
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter(child => typeof child === "string")
    .join("")
}

export function Text({
  variant = "body",
  color = "foreground",
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const classNames = mergeClassNames(
    TEXT_VARIANT_CLASSES[variant],
    TEXT_COLOR_CLASSES[color],
    className
  )
  const fallbackStyle =
    classNames.includes("-semibold") && getSemiboldFallback(getPlainText(props.children))
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={classNames}
      style={fallbackStyle ? [fallbackStyle, style] : style}
      {...props}
    />
  )
}
