import { File, Paths } from "expo-file-system"

import { createErrorLog } from "../errorLog"

const logFile = new File(Paths.document, "error-log.txt")

export const errorLog = createErrorLog({
  readText: () => (logFile.exists ? logFile.textSync() : ""),
  writeText: text => logFile.writeSync(text),
})
