import { fallbackModelSet } from "@margent/dev-backend/fallbackModelSet"
import { generatePage } from "@margent/samples/generatePage"
import { expect, it } from "vitest"

import { createRecognizer } from "../recognition/createRecognizer"
import { createBlankImage, startTestApp } from "../test/testApp"

it("recognizes text again after every worker thread has ended abruptly", async () => {
  const workers = []
  const addWorker = worker => workers.push(worker)
  process.on("worker", addWorker)
  const recognizer = await createRecognizer({ modelSet: fallbackModelSet, threadCount: 1 })
  process.off("worker", addWorker)
  const { post } = await startTestApp({ recognizer })
  const { image } = await generatePage({ width: 480, height: 160, text: "solitude", fontSize: 40 })
  const mask = await createBlankImage(480, 160).png().toBuffer()
  expect(workers).not.toEqual([])

  await Promise.all(workers.map(worker => worker.terminate()))

  expect((await post("excerpt", { image, mask })).body.text).toBe("solitude")
})
