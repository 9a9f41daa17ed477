export * from "./api"
export * from "./limits"
export * from "./text"
