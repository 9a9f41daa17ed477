import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { confirmAction } from "@/lib/feedback/dialog"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useServerUrl } from "@/lib/server/queries"
import { parseServerAddress } from "@/lib/server/serverAddress"
import { getDefaultServerUrl } from "@/lib/server/serverUrl"

import { saveServerUrl } from "./consent"
import { useConsent } from "./useConsent"

export interface ServerForm {
  address: string
  /** The base URL that `address` stands for, or null if it is invalid. */
  serverUrl: string | null
  error: string | undefined
  isUnsaved: boolean
  setAddress(address: string): void
  /** Returns `serverUrl`, and sets `error` if that is null. */
  validateAddress(): string | null
  /** Stores a valid address or removes an emptied one, asks for consent if it is new, and leaves. */
  saveAddress(): Promise<void>
  /** The build's own server can be replaced, but not removed. */
  canRemoveAddress: boolean
  /** Resolves to whether the write succeeded. */
  removeAddress(): Promise<boolean>
}

/** Holds the typed server address, and asks before the screen is left without saving it. */
export function useServerForm(): ServerForm {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const savedUrl = useServerUrl()
  const defaultUrl = getDefaultServerUrl(useLibrary())
  const { setConsent } = useConsent()
  const { write } = useWrite()
  const { control, setError, clearErrors } = useForm({ defaultValues: { address: savedUrl ?? "" } })
  const { field, fieldState } = useController({ control, name: "address" })

  const parsedAddress = parseServerAddress(field.value)
  const serverUrl = parsedAddress.isValid ? parsedAddress.url : null
  const isEmpty = field.value.trim() === ""
  const isUnsaved = serverUrl === null ? !isEmpty : serverUrl !== savedUrl
  const canRemoveAddress = savedUrl !== null && defaultUrl === null

  usePreventRemove(isUnsaved, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("settings.server.discardTitle"),
      confirmLabel: t("common.discard"),
      variant: "destructive",
    })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  function setAddress(address: string): void {
    clearErrors()
    field.onChange(address)
  }

  function validateAddress(): string | null {
    if (!parsedAddress.isValid) {
      setError("address", { message: t(`settings.server.problem.${parsedAddress.problem}`) })
    }
    return serverUrl
  }

  function removeAddress(): Promise<boolean> {
    return write("server.remove", library => {
      saveServerUrl(library, null)
      setAddress("")
    })
  }

  async function saveAddress(): Promise<void> {
    if (canRemoveAddress && isEmpty) {
      if (!(await removeAddress())) return
    } else if (validateAddress() === null) {
      return
    } else if (isUnsaved) {
      if (!(await write("server.save", library => saveServerUrl(library, serverUrl)))) return
      await setConsent(true)
    }
    if (navigation.isFocused()) navigation.goBack()
  }

  return {
    address: field.value,
    serverUrl,
    error: fieldState.error?.message,
    isUnsaved,
    setAddress,
    validateAddress,
    saveAddress,
    canRemoveAddress,
    removeAddress,
  }
}
