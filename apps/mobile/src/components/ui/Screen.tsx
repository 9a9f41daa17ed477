import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

interface ScreenProps {
  children: ReactNode
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean
}

/** Limits forms and lists to a readable width on a tablet. */
export const READABLE_WIDTH_CLASSES = "w-full max-w-[720px] self-center"

/** A screen's background, with its content inside the safe area. */
export function Screen({ children, hasTabBar = false }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      {children}
    </View>
  )
}
