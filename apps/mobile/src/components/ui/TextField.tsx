import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/lib/theme/classNames"

import { FieldError } from "./FieldError"
import { Text } from "./Text"
import { TextInput, type TextInputProps } from "./TextInput"

type TextFieldProps = TextInputProps & {
  error?: string
  /** A control at the end of the frame. */
  trailing?: ReactNode
}

export function TextField({
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong">
        {label}
      </Text>
      <View
        className={mergeClassNames(
          "flex-row items-center rounded-lg border border-border bg-card",
          isFocused && "border-foreground",
          error && "border-destructive-foreground"
        )}
      >
        <TextInput
          label={label}
          className="min-h-12 flex-1 px-3.5"
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  )
}
