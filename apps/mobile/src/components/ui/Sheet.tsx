import { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { EDGE_GAP_PT, SheetFrame, type SheetFrameProps } from "./SheetFrame"
import { Text } from "./Text"

interface SheetProps extends SheetFrameProps {
  message?: string
}

/** A modal bottom sheet as high as its content, which scrolls if it exceeds the screen. */
export function Sheet({ message, children, ...frameProps }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView>
        <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + EDGE_GAP_PT }}>
          <View className="gap-1.5">
            <Text role="heading" variant="heading" numberOfLines={4}>
              {frameProps.title}
            </Text>
            {message !== undefined && (
              <Text variant="secondary" color="muted-foreground">
                {message}
              </Text>
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  )
}
