import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"

import { ScreenErrorBoundary } from "@/components/app/ScreenErrorBoundary"
import { usePendingCapture } from "@/lib/capture/usePendingCapture"
import { BookshelfScreen } from "@/screens/BookshelfScreen"
import { SearchScreen } from "@/screens/SearchScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"

import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactNode {
  usePendingCapture()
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
