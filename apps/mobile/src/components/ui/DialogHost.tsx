import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { closeDialog, type DialogChoice, useDialogStore } from "@/lib/feedback/dialog"

import { Button } from "./Button"
import { Icon } from "./Icon"
import { Pressable } from "./Pressable"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

function MenuRow({ choice }: { choice: DialogChoice }): ReactNode {
  const color = choice.variant === "destructive" ? "destructive-foreground" : "foreground"
  return (
    <Pressable
      role={choice.isChecked === undefined ? "button" : "radio"}
      aria-checked={choice.isChecked}
      onPress={() => closeDialog(choice.value)}
      className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-lg px-2 py-1 active:bg-muted"
    >
      {choice.icon && <Icon icon={choice.icon} color={color} />}
      <Text color={color} numberOfLines={2} className="flex-1">
        {choice.label}
      </Text>
      {choice.isChecked && <Icon icon={Check} />}
    </Pressable>
  )
}

function ChoiceButton({ choice }: { choice: DialogChoice }): ReactNode {
  return (
    <Button
      label={choice.label}
      icon={choice.icon}
      variant={choice.variant}
      onPress={() => closeDialog(choice.value)}
    />
  )
}

/** Shows the dialog of `askChoice` or `showMenu`. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation()
  const { dialog, isOpen } = useDialogStore()
  if (!dialog) return null

  const isMenu = dialog.layout === "menu"
  const Choice = isMenu ? MenuRow : ChoiceButton
  return (
    <Sheet
      key={dialog.id}
      isOpen={isOpen}
      onClose={() => closeDialog(null)}
      title={dialog.title}
      message={dialog.message}
    >
      <View className="gap-2">
        <View className={isMenu ? undefined : "gap-2"}>
          {dialog.choices.map(choice => (
            <Choice key={choice.value} choice={choice} />
          ))}
        </View>
        <Button
          label={dialog.cancelLabel ?? t("common.cancel")}
          variant={isMenu || dialog.choices.length === 0 ? "secondary" : "plain"}
          onPress={() => closeDialog(dialog.cancelValue ?? null)}
        />
      </View>
    </Sheet>
  )
}
