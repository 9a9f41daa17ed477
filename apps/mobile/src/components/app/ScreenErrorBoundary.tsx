import { useNavigation } from "@react-navigation/native"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement, ReactNode } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Header } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import { useLibrary } from "@/lib/library/LibraryContext"

function ScreenError({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      {navigation.canGoBack() && <Header />}
      <EmptyState
        icon={TriangleAlert}
        title={t("common.screenError.title")}
        message={t("common.screenError.message")}
        action={
          <Button variant="primary" label={t("common.tryAgain")} onPress={resetErrorBoundary} />
        }
      />
    </Screen>
  )
}

/** Keeps a render error inside one screen. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { errorLog } = useLibrary()
  return (
    <ErrorBoundary
      FallbackComponent={ScreenError}
      onError={error => errorLog.recordError("screen.render", error)}
    >
      {children}
    </ErrorBoundary>
  )
}
