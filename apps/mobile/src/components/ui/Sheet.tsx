import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { Portal } from "@gorhom/portal"
import { type ReactNode, useEffect, useId, useRef, useState } from "react"
import { Keyboard, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { useHardwareBack } from "@/lib/navigation/useHardwareBack"

import { useSheetRegistration } from "./SheetHost"
import { Text } from "./Text"

const ANIMATION = { duration: 220 }
const EDGE_GAP_PT = 16

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  )
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-card" />
}

function Handle(): ReactNode {
  return (
    <View className="items-center pt-2 pb-4">
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  )
}

interface SheetProps {
  isOpen: boolean
  /** Called when the reader dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void
  title: string
  message?: string
  /** Rendered at the app's root, so contexts of the calling screen do not reach it. */
  children: ReactNode
}

/** A modal bottom sheet as high as its content, which scrolls if it exceeds the screen. */
export function Sheet({ isOpen, onClose, title, message, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets()
  // PortalHost gives its children no keys, so a sheet would reuse the state of the previous one.
  const sheetKey = useId()
  const sheetRef = useRef<BottomSheet>(null)
  const isDismissibleRef = useRef(false)
  const [isMounted, setIsMounted] = useState(isOpen)
  if (isOpen && !isMounted) setIsMounted(true)

  useSheetRegistration(isOpen)
  useHardwareBack(isOpen, onClose)
  useAnnouncement(isOpen ? title : null)

  useEffect(() => {
    if (!isOpen) return
    Keyboard.dismiss()
    sheetRef.current?.expand()
    isDismissibleRef.current = true
    return () => {
      isDismissibleRef.current = false
    }
  }, [isOpen])

  useEffect(() => {
    if (isOpen) return
    sheetRef.current?.close()
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration)
    return () => clearTimeout(timer)
  }, [isOpen])

  // BottomSheet also reports the end of the exit animation, when the next dialog can be open.
  function handleSheetClosed(): void {
    if (isDismissibleRef.current) onClose()
  }

  if (!isMounted) return null
  return (
    <Portal>
      <View
        key={sheetKey}
        role="dialog"
        aria-label={title}
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        className="absolute inset-0 overflow-hidden"
        style={{ pointerEvents: isOpen ? "auto" : "none" }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + EDGE_GAP_PT}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={handleSheetClosed}
        >
          <BottomSheetScrollView>
            <View
              className="w-full max-w-[560px] gap-4 self-center px-4"
              style={{ paddingBottom: insets.bottom + EDGE_GAP_PT }}
            >
              <View className="gap-1.5">
                <Text role="heading" variant="heading" numberOfLines={4}>
                  {title}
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
        </BottomSheet>
      </View>
    </Portal>
  )
}
