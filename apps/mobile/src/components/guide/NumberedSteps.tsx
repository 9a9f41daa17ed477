import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { MONOSPACE_FONT_FAMILY } from "@/lib/theme/fonts"

interface Step {
  text: string
  /** Shell commands under the text. */
  commands?: string[]
}

export function NumberedSteps({ steps }: { steps: Step[] }): ReactNode {
  return (
    <View className="gap-3">
      {steps.map(({ text, commands }, index) => (
        <View key={text} className="gap-2">
          <View className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-muted">
              <Text variant="captionStrong">{index + 1}</Text>
            </View>
            <Text variant="secondary" className="flex-1 pt-px">
              {text}
            </Text>
          </View>
          {commands && (
            <View className="gap-1.5 rounded-lg bg-muted p-3">
              {commands.map(command => (
                <Text
                  key={command}
                  selectable
                  variant="caption"
                  style={{ fontFamily: MONOSPACE_FONT_FAMILY }}
                >
                  {command}
                </Text>
              ))}
            </View>
          )}
        </View>
      ))}
    </View>
  )
}
