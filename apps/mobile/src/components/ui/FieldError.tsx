import type { ReactNode } from "react"

import { useAnnouncement } from "@/lib/feedback/useAnnouncement"

import { Text } from "./Text"

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="caption" color="destructive-foreground">
      {message}
    </Text>
  )
}
