import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet"
import { Portal } from "@gorhom/portal"
import {
  type ComponentProps,
  type ReactNode,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from "react"
import { Keyboard, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { useHardwareBack } from "@/lib/navigation/useHardwareBack"

import { blockSecondTap } from "./DoubleTapGuard"
import { useSheetRegistration } from "./SheetHost"

const ANIMATION = { duration: 220 }
export const EDGE_GAP_PT = 16
/** On a tablet the sheet is centered at this width. */
const MAX_WIDTH_PT = 560

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  )
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="none" />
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

export interface SheetFrameProps {
  isOpen: boolean
  /** Called when the reader dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void
  title: string
  /** False where an accidental tap on the backdrop or a swipe would discard work. */
  canCloseByGesture?: boolean
  /** Rendered at the app's root, so contexts of the calling screen do not reach it. */
  children: ReactNode
}

/** The modal behavior of `Sheet` and `ListSheet`. Its child is a scrollable of the sheet library. */
export function SheetFrame({
  isOpen,
  onClose,
  title,
  canCloseByGesture = true,
  children,
}: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets()
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTH_PT) / 2)
  // PortalHost gives its children no keys, so a sheet would reuse the state of the previous one.
  const sheetKey = useId()
  const sheetRef = useRef<BottomSheet>(null)
  const isDismissibleRef = useRef(false)
  const [isMounted, setIsMounted] = useState(isOpen)
  if (isOpen && !isMounted) setIsMounted(true)

  useSheetRegistration(isOpen)
  useHardwareBack(isOpen, onClose)
  useAnnouncement(isOpen ? title : null)

  // Opening and closing both change what is under the finger.
  useLayoutEffect(() => {
    if (!isOpen) return
    blockSecondTap()
    return blockSecondTap
  }, [isOpen])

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
          style={{ marginHorizontal }}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={canCloseByGesture}
          topInset={insets.top + EDGE_GAP_PT}
          animationConfigs={ANIMATION}
          backdropComponent={canCloseByGesture ? Backdrop : InertBackdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={handleSheetClosed}
        >
          {children}
        </BottomSheet>
      </View>
    </Portal>
  )
}
