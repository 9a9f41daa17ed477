import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface EmptyStateProps {
  title: string
  message: string
  icon?: LucideIcon
  /** A drawing in place of `icon`. */
  picture?: ReactNode
  action?: ReactNode
}

/** An empty or error state that fills its parent: a picture, a heading, a sentence, an action. */
export function EmptyState({ title, message, icon, picture, action }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-5 px-6 py-5"
    >
      {picture}
      {icon && (
        <View className="size-16 items-center justify-center rounded-full bg-muted">
          <Icon icon={icon} color="muted-foreground" size={28} />
        </View>
      )}
      <View className="max-w-80 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" color="muted-foreground" className="text-center">
          {message}
        </Text>
      </View>
      {action}
    </ScrollView>
  )
}
