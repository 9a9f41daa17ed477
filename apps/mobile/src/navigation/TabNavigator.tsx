import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"

import { ScreenErrorBoundary } from "@/components/app/ScreenErrorBoundary"
import { useCaptureRecovery } from "@/lib/capture/useCaptureRecovery"
import { BookshelfScreen } from "@/screens/BookshelfScreen"
import { SearchScreen } from "@/screens/SearchScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"

import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactNode {
  useCaptureRecovery()
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tab.Screen name="Bookshelf" component={BookshelfScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
