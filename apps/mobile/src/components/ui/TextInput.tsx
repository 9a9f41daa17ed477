import type { ComponentProps, ReactNode } from "react"
import { TextInput as NativeTextInput } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"
import { useColor } from "@/lib/theme/colors"

import { MAX_FONT_SCALE } from "./Text"

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  /** Read by screen readers. */
  label: string
}

/** A themed input without a frame. `TextField` adds the frame, a visible label and an error. */
export function TextInput({ label, className, ...props }: TextInputProps): ReactNode {
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useColor("muted-foreground")}
      cursorColor={useColor("thought-foreground")}
      className={mergeClassNames(
        // Not p-0: Uniwind makes it paddingLeft and paddingRight, which override a caller's px-*.
        "min-h-11 min-w-0 px-0 py-0 font-sans text-[16px] text-foreground",
        className
      )}
      {...props}
    />
  )
}
