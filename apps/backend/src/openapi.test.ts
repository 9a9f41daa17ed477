import { format } from "prettier"
import { expect, it } from "vitest"

import { startTestApp } from "./test/testApp"

// `npm run generate:openapi -w apps/backend` rewrites the file.
it("docs/openapi.json equals the document generated from the route schemas", async () => {
  const { app } = await startTestApp()

  const document = await format(JSON.stringify(app.swagger()), { parser: "json", printWidth: 100 })

  await expect(document).toMatchFileSnapshot("../../../docs/openapi.json")
})
