import appConfig from "../../app.json"

export const APP_NAME = appConfig.expo.name
export const APP_VERSION = appConfig.expo.version
