import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has VoiceOver or TalkBack read `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
