import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { useUniwind } from "uniwind"

import { ScreenErrorBoundary } from "@/components/app/ScreenErrorBoundary"
import { PassageSheetHost } from "@/components/sharing/PassageSheet"
import { DialogHost } from "@/components/ui/DialogHost"
import { blockSecondTap, DoubleTapGuard } from "@/components/ui/DoubleTapGuard"
import { SheetHost } from "@/components/ui/SheetHost"
import { ToastHost } from "@/components/ui/ToastHost"
import { useAppliedSettings } from "@/lib/settings/useAppliedSettings"
import { useColor } from "@/lib/theme/colors"
import { BookDetailScreen } from "@/screens/BookDetailScreen"
import { BookFormScreen } from "@/screens/BookFormScreen"
import { GuideScreen } from "@/screens/GuideScreen"
import { IsbnScannerScreen } from "@/screens/IsbnScannerScreen"
import { MaskScreen } from "@/screens/MaskScreen"
import { NoteEditorScreen } from "@/screens/NoteEditorScreen"
import { NotePhotosScreen } from "@/screens/NotePhotosScreen"
import { ScanScreen } from "@/screens/ScanScreen"
import { ServerScannerScreen } from "@/screens/ServerScannerScreen"
import { ServerScreen } from "@/screens/ServerScreen"
import { WordCheckScreen } from "@/screens/WordCheckScreen"

import type { RootStackParamList } from "./routes"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<RootStackParamList>()

function useNavigationTheme(): Theme {
  const baseTheme = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme
  const background = useColor("background")
  const foreground = useColor("foreground")
  const border = useColor("border")
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background,
      card: background,
      text: foreground,
      primary: foreground,
      border,
    },
  }
}

/** No screen uses the native modal presentation, because iOS draws it above sheets and toasts. */
export function RootNavigator(): ReactNode {
  useAppliedSettings()
  const theme = useNavigationTheme()
  return (
    <NavigationContainer theme={theme}>
      <DoubleTapGuard>
        <SheetHost>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenListeners={{ focus: blockSecondTap }}
            screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="BookForm"
              component={BookFormScreen}
              options={{ animation: "slide_from_bottom" }}
            />
            <Stack.Screen name="BookDetail" component={BookDetailScreen} />
            <Stack.Group screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}>
              <Stack.Screen name="Scan" component={ScanScreen} />
              <Stack.Screen name="IsbnScanner" component={IsbnScannerScreen} />
              <Stack.Screen name="ServerScanner" component={ServerScannerScreen} />
            </Stack.Group>
            {/* The back swipe would intercept brush strokes. */}
            <Stack.Screen name="Mask" component={MaskScreen} options={{ gestureEnabled: false }} />
            {/* Only a swipe from the edge goes back, so that the carousel gets the others. */}
            <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
              <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
              <Stack.Screen name="WordCheck" component={WordCheckScreen} />
              <Stack.Screen
                name="NotePhotos"
                component={NotePhotosScreen}
                options={{ animation: "fade" }}
              />
            </Stack.Group>
            <Stack.Screen name="Server" component={ServerScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
          </Stack.Navigator>
          <PassageSheetHost />
          <DialogHost />
        </SheetHost>
        <ToastHost />
      </DoubleTapGuard>
    </NavigationContainer>
  )
}
