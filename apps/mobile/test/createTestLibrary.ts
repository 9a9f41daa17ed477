import { createDatabaseStandIn } from "@margent/stand-ins/database"
import {
  createStandIns,
  type StandInControls,
  type StandInOptions,
} from "@margent/stand-ins/standIns"
import axios from "axios"
import initSqlJs from "sql.js"

import { type Library, openLibrary } from "@/lib/library/library"
import type { Services } from "@/services/services"

import { createTestImageProcessor } from "./testPhotos"
import { createTestServer, TEST_SERVER_URL, type TestServer } from "./testServer"

export interface TestLibrary extends Library {
  /** What an entry point passes to `App`. It opens this library's database. */
  services: Services
  controls: StandInControls & { server: TestServer }
}

let idCount = 0

function createSequentialId(): string {
  idCount += 1
  return `id-${String(idCount).padStart(6, "0")}`
}

/**
 * Returns an empty, migrated library on stand-ins. `controls.server` answers its requests, unless
 * `options` has another `http`.
 */
export async function createTestLibrary(
  options: Partial<StandInOptions> = {}
): Promise<TestLibrary> {
  const server = createTestServer()
  const { services, controls } = createStandIns({
    database: createDatabaseStandIn(await initSqlJs()).database,
    http: axios.create({ adapter: server.adapter }),
    defaultServerUrl: TEST_SERVER_URL,
    createId: createSequentialId,
    createImageProcessor: createTestImageProcessor,
    ...options,
  })
  return { ...openLibrary(services), services, controls: { ...controls, server } }
}
