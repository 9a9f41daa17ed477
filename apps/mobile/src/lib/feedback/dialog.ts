import type { LucideIcon } from "lucide-react-native"
import { create } from "zustand"

export interface DialogChoice<Value extends string = string> {
  value: Value
  label: string
  icon?: LucideIcon
  variant?: "primary" | "destructive"
  /** Makes a menu row one of several options. */
  isChecked?: boolean
}

interface DialogTexts {
  title: string
  message?: string
  /** Replaces "Cancel". */
  cancelLabel?: string
}

export interface DialogRequest<Value extends string = string> extends DialogTexts {
  choices: DialogChoice<Value>[]
  /** Makes the cancel button an answer, which the caller can distinguish from a dismissal. */
  cancelValue?: Value
}

export interface Dialog extends DialogRequest {
  id: number
  layout: "buttons" | "menu"
  resolve: (value: string | null) => void
}

interface DialogState {
  /** Remains set after closing, for the exit animation. */
  dialog: Dialog | null
  isOpen: boolean
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null, isOpen: false }))

export function closeDialog(value: string | null): void {
  const { dialog } = useDialogStore.getState()
  useDialogStore.setState({ isOpen: false })
  dialog?.resolve(value)
}

function openDialog<Value extends string>(
  layout: Dialog["layout"],
  request: DialogRequest<Value>
): Promise<Value | null> {
  closeDialog(null)
  return new Promise(resolve => {
    useDialogStore.setState(({ dialog }) => ({
      isOpen: true,
      dialog: {
        ...request,
        id: (dialog?.id ?? 0) + 1,
        layout,
        resolve: value => resolve(value as Value | null),
      },
    }))
  })
}

/** Asks a question in a sheet with one button per choice. Resolves to null if it is dismissed. */
export function askChoice<Value extends string>(
  request: DialogRequest<Value>
): Promise<Value | null> {
  return openDialog("buttons", request)
}

interface ConfirmRequest extends DialogTexts {
  confirmLabel: string
  /** Defaults to "primary". */
  variant?: DialogChoice["variant"]
}

/** Asks a question with one button besides Cancel, and resolves to whether that one is pressed. */
export async function confirmAction({
  confirmLabel,
  variant = "primary",
  ...request
}: ConfirmRequest): Promise<boolean> {
  const choices = [{ value: "confirm", label: confirmLabel, variant }]
  return (await askChoice({ ...request, choices })) !== null
}

/** Shows a message in a sheet, whose only button has `cancelLabel`. */
export function showNotice(request: Required<DialogTexts>): void {
  void askChoice({ ...request, choices: [] })
}

/** Shows a menu in a sheet with one row per choice. Resolves to null if it is dismissed. */
export function showMenu<Value extends string>(
  request: DialogRequest<Value>
): Promise<Value | null> {
  return openDialog("menu", request)
}

export interface MenuAction extends Omit<DialogChoice, "value"> {
  onPress: () => unknown
}

/** Shows a menu and calls `onPress` of the chosen action. */
export async function showActionMenu(title: string, actions: MenuAction[]): Promise<void> {
  const choices = actions.map((action, index) => ({ ...action, value: String(index) }))
  const chosenIndex = await showMenu({ title, choices })
  if (chosenIndex !== null) await actions[Number(chosenIndex)].onPress()
}
