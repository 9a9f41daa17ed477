const { mkdir, writeFile } = require("node:fs/promises")
const { join } = require("node:path")

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins")

const RESOURCE_NAME = "data_extraction_rules"
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map(domain => `<exclude domain="${domain}" path="." />`)
  .join("")
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`

function addRulesAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`
  return config
}

async function writeRulesFile(config) {
  const directory = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml")
  await mkdir(directory, { recursive: true })
  await writeFile(join(directory, `${RESOURCE_NAME}.xml`), RULES)
  return config
}

/** Since Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  return withDangerousMod(withAndroidManifest(config, addRulesAttribute), [
    "android",
    writeRulesFile,
  ])
}
