import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { useUniwind } from "uniwind"

import { ScreenErrorBoundary } from "@/components/app/ScreenErrorBoundary"
import { DialogHost } from "@/components/ui/DialogHost"
import { SheetHost } from "@/components/ui/SheetHost"
import { ToastHost } from "@/components/ui/ToastHost"
import { useAppliedSettings } from "@/lib/settings/useAppliedSettings"
import { useColor } from "@/lib/theme/colors"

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
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </Stack.Navigator>
        <DialogHost />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  )
}
