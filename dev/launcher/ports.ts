import { once } from "node:events"
import { createServer } from "node:net"

/** Throws if another process listens on `port` at one of `hosts`. */
export async function assertPortIsFree(port: number, hosts: string[]): Promise<void> {
  for (const host of hosts) {
    const server = createServer().listen(port, host)
    await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
      if (error.code !== "EADDRINUSE") throw error
      throw new Error(
        `Port ${port} is in use, perhaps by another "npm run dev". ` +
          `Stop that process ("lsof -i :${port}" names it) and try again.`
      )
    })
    await once(server.close(), "close")
  }
}
