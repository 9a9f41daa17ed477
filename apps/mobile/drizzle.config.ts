import { defineConfig } from "drizzle-kit"

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  schema: "./src/lib/database/schema/index.ts",
  out: "./src/lib/database/migrations",
})
