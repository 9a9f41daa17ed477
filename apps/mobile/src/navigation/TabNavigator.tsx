import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"

import { ScreenErrorBoundary } from "@/components/app/ScreenErrorBoundary"
import { BookshelfScreen } from "@/screens/BookshelfScreen"

import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tab.Screen name="Bookshelf" component={BookshelfScreen} />
    </Tab.Navigator>
  )
}
