import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { useLibraryMutation } from "@/lib/database/queries"
import { confirmAction } from "@/lib/feedback/dialog"
import { useServerUrl } from "@/lib/server/queries"
import { parseServerAddress } from "@/lib/server/serverAddress"

import { saveServerUrl } from "./consentChanges"
import { useConsentSetting } from "./useConsentSetting"

export interface ServerForm {
  address: string
  /** The base URL that `address` stands for, or null if it is invalid. */
  serverUrl: string | null
  error: string | undefined
  setAddress(address: string): void
  /** Calls `onValid` with the base URL, or else sets `error`. */
  submitForm(onValid: (serverUrl: string) => void): void
  /** Stores a valid address, asks for consent if it is new, and leaves the screen. */
  saveAddress(): void
}

/** Holds the typed server address, and asks before the screen is left without saving it. */
export function useServerForm(): ServerForm {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const savedUrl = useServerUrl()
  const { setConsent } = useConsentSetting()
  const { mutate: saveUrl } = useLibraryMutation(saveServerUrl)
  const { control, setError, clearErrors } = useForm({ defaultValues: { address: savedUrl ?? "" } })
  const { field, fieldState } = useController({ control, name: "address" })

  const parsedAddress = parseServerAddress(field.value)
  const serverUrl = parsedAddress.isValid ? parsedAddress.url : null
  const isUnsaved = serverUrl === null ? field.value.trim() !== "" : serverUrl !== savedUrl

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

  function submitForm(onValid: (serverUrl: string) => void): void {
    if (parsedAddress.isValid) onValid(parsedAddress.url)
    else setError("address", { message: t(`settings.server.problem.${parsedAddress.problem}`) })
  }

  async function askConsentAndLeave(): Promise<void> {
    await setConsent(true)
    if (navigation.isFocused()) navigation.goBack()
  }

  function saveAddress(): void {
    submitForm(url => {
      if (url === savedUrl) navigation.goBack()
      else saveUrl(url, { onSuccess: askConsentAndLeave })
    })
  }

  return {
    address: field.value,
    serverUrl,
    error: fieldState.error?.message,
    setAddress,
    submitForm,
    saveAddress,
  }
}
