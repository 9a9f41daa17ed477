import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect } from "react"
import { ScopedTheme } from "uniwind"

import { NewNoteMask } from "@/components/mask/NewNoteMask"
import { StoredNoteMask } from "@/components/mask/StoredNoteMask"
import { Screen } from "@/components/ui/Screen"
import { hideToast } from "@/lib/feedback/toast"
import type { RootScreenProps } from "@/navigation/routes"

/** Dark in both themes, so that the page is the brightest thing on the screen. */
export function MaskScreen({ route: { params } }: RootScreenProps<"Mask">): ReactNode {
  const isFocused = useIsFocused()
  // The previous note's toast would cover the brush tools.
  useEffect(() => hideToast(), [])
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        {params.mode === "capture" ? (
          <NewNoteMask photos={params.photos} />
        ) : (
          <StoredNoteMask noteId={params.noteId} />
        )}
      </Screen>
    </ScopedTheme>
  )
}
