import { useIsFocused, useNavigation } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import Flashlight from "lucide-react-native/icons/flashlight"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ScopedTheme } from "uniwind"

import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import type { CameraSession } from "@/lib/camera/useCamera"
import { hideToast } from "@/lib/feedback/toast"

function TorchButton({ session }: { session: CameraSession }): ReactNode {
  const { t } = useTranslation()
  const { isTorchOn } = session.viewProps
  return (
    <IconButton
      icon={Flashlight}
      label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
      color={isTorchOn ? "excerpt-label" : "foreground"}
      isDisabled={session.status !== "ready"}
      onPress={session.toggleTorch}
      className={isTorchOn ? "mr-1 bg-excerpt" : "mr-1"}
    />
  )
}

interface CameraScreenProps {
  session: CameraSession
  title: string
  hint?: string
  children: ReactNode
}

/** The frame of a screen with a `Viewfinder`, dark in both themes. */
export function CameraScreen({ session, title, hint, children }: CameraScreenProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  // The previous screen's toast would cover the controls.
  useEffect(() => hideToast(), [])
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <Header
          title={title}
          subtitle={hint}
          leading={
            <IconButton
              icon={X}
              iconSize={24}
              label={t("common.close")}
              onPress={() => navigation.goBack()}
            />
          }
          trailing={<TorchButton session={session} />}
        />
        {children}
      </Screen>
    </ScopedTheme>
  )
}
