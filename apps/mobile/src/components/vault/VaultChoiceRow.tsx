import Ellipsis from "lucide-react-native/icons/ellipsis"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Spinner } from "@/components/ui/Spinner"
import { useWrite } from "@/lib/database/useWrite"
import { type MenuAction, showActionMenu } from "@/lib/feedback/dialog"
import type { Library } from "@/lib/library/library"

export const ROW_ICON_WIDTH_PT = 22

export interface VaultAction extends Omit<MenuAction, "onPress"> {
  applyChange: (library: Library) => unknown
}

interface VaultChoiceRowProps {
  title: string
  subtitle: string
  leading: ReactNode
  /** Null while the setting has no file or directory. The row then has a button and no menu. */
  menuTitle: string | null
  hasError: boolean
  /** Shows the button under the row. */
  isAccessLost: boolean
  chooseAction: VaultAction
  chooseAccessibilityLabel: string
  /** Follow `chooseAction` in the menu. */
  otherActions: VaultAction[]
}

/** A setting that holds a file or a directory. */
export function VaultChoiceRow({
  menuTitle,
  hasError,
  isAccessLost,
  chooseAction,
  chooseAccessibilityLabel,
  otherActions,
  ...rowProps
}: VaultChoiceRowProps): ReactNode {
  const { t } = useTranslation()
  const { write, isWriting } = useWrite()
  const runAction = (action: VaultAction): Promise<boolean> =>
    write("vault.configure", action.applyChange)
  const subtitleColor = hasError ? "destructive-foreground" : undefined
  const chooseButton = (
    <Button
      size="small"
      label={chooseAction.label}
      accessibilityLabel={chooseAccessibilityLabel}
      onPress={() => runAction(chooseAction)}
    />
  )
  if (menuTitle === null) {
    return <Row {...rowProps} subtitleColor={subtitleColor} detail={chooseButton} />
  }

  const menuActions = [chooseAction, ...otherActions].map(action => ({
    ...action,
    onPress: () => runAction(action),
  }))
  return (
    <Row
      {...rowProps}
      subtitleColor={subtitleColor}
      trailing={isWriting ? <Spinner label={t("vault.working")} /> : <Icon icon={Ellipsis} />}
      onPress={() => showActionMenu(menuTitle, menuActions)}
    >
      {isAccessLost && chooseButton}
    </Row>
  )
}
