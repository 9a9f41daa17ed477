import { PortalProvider } from "@gorhom/portal"
import { type ReactNode, useEffect } from "react"
import { View } from "react-native"
import { create } from "zustand"

const useOpenSheetCount = create<number>(() => 0)

/** Hides the screens from screen readers while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return
    useOpenSheetCount.setState(count => count + 1)
    return () => useOpenSheetCount.setState(count => count - 1)
  }, [isOpen])
}

export function useHasOpenSheet(): boolean {
  return useOpenSheetCount(count => count > 0)
}

/** Draws every `Sheet` above `children`, tab bar included. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useHasOpenSheet()
  return (
    <PortalProvider>
      {/* Not collapsable: a change of aria-hidden would otherwise reparent the native screens. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  )
}
