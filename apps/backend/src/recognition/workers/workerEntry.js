// A worker thread does not inherit the TypeScript loader of the main thread.
import { register } from "tsx/esm/api"

register()
const { runTask } = await import("./worker.ts")

export default runTask
