import { useNavigation, usePreventRemove } from "@react-navigation/native"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { IconButton } from "@/components/ui/IconButton"
import { TextInput } from "@/components/ui/TextInput"
import { confirmAction } from "@/lib/feedback/dialog"

interface WordInputProps {
  initialText: string
  onResolve: (replacement: string) => void
  onCancel: () => void
}

/** Replaces `WordChoices` while the reader types a word. */
export function WordInput({ initialText, onResolve, onCancel }: WordInputProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [text, setText] = useState(initialText)
  const saveText = (): void => onResolve(text.trim())

  usePreventRemove(text !== initialText, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("wordCheck.discardTitle"),
      confirmLabel: t("common.discard"),
      variant: "destructive",
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={X} label={t("common.cancel")} onPress={onCancel} className="-ml-2" />
      <TextInput
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        label={t("wordCheck.inputLabel")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
        className="flex-1 rounded-lg border border-thought px-3"
      />
      <Button variant="primary" size="small" label={t("common.save")} onPress={saveText} />
    </View>
  )
}
