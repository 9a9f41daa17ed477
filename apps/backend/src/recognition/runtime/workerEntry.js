// A worker thread does not inherit the TypeScript loader of the main thread. The CommonJS loader
// runs in the worker itself, whereas the ES module loader would add a thread and its memory.
import { createRequire } from "node:module"

import { register } from "tsx/cjs/api"

register()
const { runTask } = createRequire(import.meta.url)("./worker.ts")

export default runTask
