import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Row } from "@/components/ui/Row"
import { Section } from "@/components/ui/Section"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Switch } from "@/components/ui/Switch"
import { settings } from "@/lib/database/schema"
import { useSettings, useUpdateSettings } from "@/lib/settings/queries"

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation()
  const { theme, language, isDailyNoteHidden } = useSettings()
  const updateSettings = useUpdateSettings()

  const themeOptions = settings.theme.enumValues.map(value => ({
    value,
    label: t(`settings.appearance.themes.${value}`),
  }))
  const languageOptions = settings.language.enumValues.map(value => ({
    value,
    label: t(`settings.appearance.languages.${value}`),
  }))
  return (
    <Section title={t("settings.appearance.title")}>
      <Row title={t("settings.appearance.theme")}>
        <SegmentedControl
          label={t("settings.appearance.theme")}
          options={themeOptions}
          value={theme}
          onChange={value => updateSettings({ theme: value })}
        />
      </Row>
      <Row title={t("settings.appearance.language")}>
        <SegmentedControl
          label={t("settings.appearance.language")}
          options={languageOptions}
          value={language}
          onChange={value => updateSettings({ language: value })}
        />
      </Row>
      <Row
        title={t("settings.appearance.dailyNote")}
        subtitle={t("settings.appearance.dailyNoteHint")}
        trailing={
          <Switch
            label={t("settings.appearance.dailyNote")}
            value={!isDailyNoteHidden}
            onChange={isOn => void updateSettings({ isDailyNoteHidden: !isOn })}
          />
        }
      />
    </Section>
  )
}
