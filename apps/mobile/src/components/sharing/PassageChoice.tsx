import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ScrollView } from "react-native-gesture-handler"

import { SegmentedControl } from "@/components/ui/SegmentedControl"

const MIN_SEGMENT_WIDTH_PT = 52
const ALL_VALUE = "all"

interface PassageChoiceProps {
  passageCount: number
  /** Null for all passages. */
  passageIndex: number | null
  onChange: (passageIndex: number | null) => void
}

/** Selects one of a note's passages by its number, or all of them. */
export function PassageChoice({
  passageCount,
  passageIndex,
  onChange,
}: PassageChoiceProps): ReactNode {
  const { t } = useTranslation()
  const options = [
    { value: ALL_VALUE, label: t("sharing.allPassages") },
    ...Array.from({ length: passageCount }, (_, index) => ({
      value: String(index),
      label: String(index + 1),
    })),
  ]
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow" style={{ minWidth: options.length * MIN_SEGMENT_WIDTH_PT }}>
        <SegmentedControl
          label={t("sharing.passageChoice")}
          options={options}
          value={String(passageIndex ?? ALL_VALUE)}
          onChange={value => onChange(value === ALL_VALUE ? null : Number(value))}
        />
      </View>
    </ScrollView>
  )
}
