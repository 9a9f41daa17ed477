import type { FastifyServerOptions } from "fastify"

export interface LogStream {
  write(line: string): void
}

/**
 * Logs only values that cannot hold a reader's data. A request is its method and route, without
 * query, headers or address. An error is its type, code and stack frames: a message can quote the
 * text that was being processed.
 */
export function createLoggerOptions(
  level: string,
  stream?: LogStream
): FastifyServerOptions["logger"] {
  return {
    level,
    stream,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions.url }),
      err: error => ({ type: error.name, message: error.code, stack: getStackFrames(error) }),
    },
  }
}

function getStackFrames({ stack = "", message }: Error): string {
  const lines = stack.replace(message, "").split("\n")
  return lines.filter(line => line.startsWith("    at ")).join("\n")
}
