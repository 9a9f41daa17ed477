export * from "./api"
export * from "./limits"
