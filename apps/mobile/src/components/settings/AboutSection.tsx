import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import FileText from "lucide-react-native/icons/file-text"
import Info from "lucide-react-native/icons/info"
import Share from "lucide-react-native/icons/share"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { APP_VERSION } from "@/services/appVersion"
import type { Services } from "@/services/services"

import { CreditsRow } from "./CreditsRow"

interface AboutProps {
  services: Pick<Services, "errorLog" | "privacyPolicyUrl" | "sharing" | "system">
}

function PrivacyPolicyRow({ services, url }: AboutProps & { url: string }): ReactNode {
  const { t } = useTranslation()
  const [hasFailed, setHasFailed] = useState(false)
  const failureMessage = hasFailed ? t("settings.about.linkFailed", { url }) : null
  useAnnouncement(failureMessage)

  async function openPolicy(): Promise<void> {
    setHasFailed(false)
    await services.system.openUrl(url).catch((error: unknown) => {
      services.errorLog.recordError("about.openPrivacyPolicy", error)
      setHasFailed(true)
    })
  }

  return (
    <Row
      title={t("settings.about.privacyPolicy")}
      subtitle={failureMessage ?? undefined}
      leading={<Icon icon={ShieldCheck} />}
      trailing={<Icon icon={ArrowUpRight} />}
      onPress={openPolicy}
    />
  )
}

function ErrorLogRow({ services: { errorLog, sharing } }: AboutProps): ReactNode {
  const { t } = useTranslation()
  const [messageKey, setMessageKey] = useState<"hint" | "empty" | "failed">("hint")
  const message = t(`settings.about.errorLog.${messageKey}`)
  useAnnouncement(messageKey === "hint" ? null : message)

  async function shareLog(): Promise<void> {
    const logText = errorLog.readText()
    if (logText === "") return setMessageKey("empty")
    setMessageKey("hint")
    // As text, because a full disk has no space for a file.
    await sharing.shareText(logText).catch((error: unknown) => {
      errorLog.recordError("about.shareErrorLog", error)
      setMessageKey("failed")
    })
  }

  return (
    <Row
      title={t("settings.about.errorLog.share")}
      subtitle={message}
      leading={<Icon icon={FileText} />}
      trailing={<Icon icon={Share} />}
      onPress={shareLog}
    />
  )
}

/** Uses no database, navigator, sheet or toast, because `AppErrorScreen` shows it too. */
export function AboutSection({ services }: AboutProps): ReactNode {
  const { t } = useTranslation()
  const { privacyPolicyUrl } = services
  return (
    <Section title={t("settings.about.title")}>
      <Row
        title={t("settings.about.version")}
        leading={<Icon icon={Info} />}
        detail={<Text color="muted-foreground">{APP_VERSION}</Text>}
      />
      {privacyPolicyUrl !== null && <PrivacyPolicyRow services={services} url={privacyPolicyUrl} />}
      <CreditsRow />
      <ErrorLogRow services={services} />
    </Section>
  )
}
