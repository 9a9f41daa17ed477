import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "./IconButton"
import { EDGE_GAP_PT, SheetFrame, type SheetFrameProps } from "./SheetFrame"
import { Text } from "./Text"

/** Fills the tallest tablet, so that the sheet has its final height when it opens. */
const INITIAL_ROW_COUNT = 26
/** In heights of the sheet. */
const RENDER_WINDOW_SIZE = 5

interface ListSheetProps<Item> extends Omit<SheetFrameProps, "children"> {
  items: Item[]
  getKey: (item: Item) => string
  renderRow: (item: Item) => ReactElement
}

/** A `Sheet` for a list of any length. It renders only the rows near the visible ones. */
export function ListSheet<Item>({
  items,
  getKey,
  renderRow,
  ...frameProps
}: ListSheetProps<Item>): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const header = (
    <View className="flex-row items-center gap-2 bg-card pr-1 pb-1 pl-4">
      <Text role="heading" variant="heading" className="flex-1">
        {frameProps.title}
      </Text>
      <IconButton icon={X} label={t("common.close")} onPress={frameProps.onClose} />
    </View>
  )
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        stickyHeaderIndices={[0]}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={{ paddingBottom: insets.bottom + EDGE_GAP_PT }}
      />
    </SheetFrame>
  )
}
