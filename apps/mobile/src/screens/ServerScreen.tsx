import PlugZap from "lucide-react-native/icons/plug-zap"
import QrCode from "lucide-react-native/icons/qr-code"
import { type ReactNode, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, ScrollView, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { ServerSteps } from "@/components/guide/ServerSteps"
import { ConnectionResult } from "@/components/settings/ConnectionResult"
import { Button } from "@/components/ui/Button"
import { Header } from "@/components/ui/Header"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useServerForm } from "@/lib/recognition/useServerForm"
import { useConnectionTest } from "@/lib/server/queries"
import { getDefaultServerUrl } from "@/lib/server/serverUrl"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { RootScreenProps } from "@/navigation/routes"

export function ServerScreen({ route, navigation }: RootScreenProps<"Server">): ReactNode {
  const { t } = useTranslation()
  const defaultUrl = getDefaultServerUrl(useLibrary())
  const {
    address,
    serverUrl,
    error,
    isUnsaved,
    setAddress,
    validateAddress,
    saveAddress,
    canRemoveAddress,
    removeAddress,
  } = useServerForm()
  const connectionTest = useConnectionTest()
  const isTestCurrent = connectionTest.variables === serverUrl

  // Each scan yields new `params`, also for the same address.
  const { params } = route
  const fillAddress = useEffectEvent(setAddress)
  useEffect(() => {
    if (params?.scannedUrl) fillAddress(params.scannedUrl)
  }, [params])
  const isScanUnconfirmed = isUnsaved && serverUrl === params?.scannedUrl && !isTestCurrent

  function openScanner(): void {
    Keyboard.dismiss()
    navigation.navigate("ServerScanner")
  }

  function testAddress(): void {
    Keyboard.dismiss()
    const url = validateAddress()
    if (url !== null) connectionTest.mutate(url)
  }

  return (
    <Screen>
      <Header title={t("settings.server.title")} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={mergeClassNames(READABLE_WIDTH_CLASSES, "gap-4 px-4 py-2")}
        >
          <Button label={t("camera.server.action")} icon={QrCode} onPress={openScanner} />
          <TextField
            label={t("settings.server.address")}
            placeholder={t("settings.server.placeholder")}
            value={address}
            error={error}
            onChangeText={setAddress}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Text variant="caption" color={isScanUnconfirmed ? "foreground" : "muted-foreground"}>
            {t(isScanUnconfirmed ? "settings.server.scanned" : "settings.server.hint")}
          </Text>
          <Button
            label={t("settings.server.test")}
            icon={PlugZap}
            isBusy={isTestCurrent && connectionTest.isPending}
            onPress={testAddress}
          />
          {isTestCurrent && connectionTest.isSuccess && (
            <ConnectionResult status={connectionTest.data} />
          )}
          {defaultUrl !== null && defaultUrl !== serverUrl && (
            <Button
              label={t("settings.server.useDefault")}
              variant="plain"
              onPress={() => setAddress(defaultUrl)}
            />
          )}
          {canRemoveAddress && (
            <Button label={t("settings.server.remove")} variant="plain" onPress={removeAddress} />
          )}
          <View className="mt-2 gap-3 border-t border-border pt-5">
            <Text role="heading" variant="heading">
              {t("guide.server.title")}
            </Text>
            <ServerSteps />
          </View>
        </ScrollView>
        <View className={mergeClassNames(READABLE_WIDTH_CLASSES, "px-4 py-3")}>
          <Button label={t("common.save")} variant="primary" onPress={saveAddress} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  )
}
