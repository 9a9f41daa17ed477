import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import LibraryBig from "lucide-react-native/icons/library-big"
import Search from "lucide-react-native/icons/search"
import Settings from "lucide-react-native/icons/settings"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View, type ViewProps } from "react-native"

import { BarButton } from "@/components/ui/BarButton"

import type { TabParamList } from "./routes"

const TABS = {
  Bookshelf: { icon: LibraryBig, labelKey: "common.tabs.bookshelf" },
  Search: { icon: Search, labelKey: "common.tabs.search" },
  Settings: { icon: Settings, labelKey: "common.tabs.settings" },
} as const

/** The roles "tablist" and "tab" have no effect on iOS. */
const ROLE_PROPS: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" }

/** Replaces the navigator's tab bar, whose fixed height clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      {...ROLE_PROPS}
      // View flattening would move the tabs out of the view that has the role.
      collapsable={false}
      className="flex-row justify-center border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList]
        const isSelected = index === state.index
        const selectTab = (): void => {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
          navigation.navigate(route.name)
        }
        return (
          <BarButton
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            icon={icon}
            label={t(labelKey)}
            color={isSelected ? "foreground" : "muted-foreground"}
            onPress={selectTab}
          />
        )
      })}
    </View>
  )
}
