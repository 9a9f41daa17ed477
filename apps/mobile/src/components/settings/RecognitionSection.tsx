import { HANDWRITING_LANGUAGES } from "@margent/shared"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/ui/Icon"
import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Switch } from "@/components/ui/Switch"
import { useDatabaseQuery } from "@/lib/database/queries"
import { countPendingNotes } from "@/lib/recognition/rerun"
import { useConsent, useHasConsent } from "@/lib/recognition/useConsent"
import { useSettings, useUpdateSettings } from "@/lib/settings/queries"

import { ServerRow } from "./ServerRow"

function PendingNotesRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const isSubscribed = useIsFocused()
  const count = useDatabaseQuery(["pendingNoteCount"], countPendingNotes, { isSubscribed })
  if (count === 0) return null
  return (
    <Row
      title={t("settings.recognition.pendingNotes", { count })}
      trailing={<Icon icon={ChevronRight} />}
      onPress={onPress}
    />
  )
}

export function RecognitionSection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { handwritingLang } = useSettings()
  const updateSettings = useUpdateSettings()
  const hasConsent = useHasConsent()
  const { setConsent, offerPendingNotes } = useConsent()

  const consentLabel = t("settings.recognition.consent")
  const languageLabel = t("settings.recognition.handwritingLanguage")
  const languageOptions = HANDWRITING_LANGUAGES.map(value => ({
    value,
    label: t(`settings.recognition.languages.${value}`),
  }))
  return (
    <Section title={t("settings.recognition.title")}>
      <Row
        title={consentLabel}
        subtitle={t(
          hasConsent ? "settings.recognition.consentOn" : "settings.recognition.consentOff"
        )}
        trailing={
          <Switch
            label={consentLabel}
            value={hasConsent}
            onChange={isOn => void setConsent(isOn)}
          />
        }
      />
      {hasConsent && <PendingNotesRow onPress={offerPendingNotes} />}
      <Row title={languageLabel}>
        <SegmentedControl
          label={languageLabel}
          options={languageOptions}
          value={handwritingLang}
          onChange={value => updateSettings({ handwritingLang: value })}
        />
      </Row>
      <ServerRow />
      <Row
        title={t("guide.title")}
        trailing={<Icon icon={ChevronRight} />}
        onPress={() => navigation.navigate("Guide")}
      />
    </Section>
  )
}
