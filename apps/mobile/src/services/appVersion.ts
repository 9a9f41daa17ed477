import appConfig from "../../app.json"

export const APP_VERSION = appConfig.expo.version
