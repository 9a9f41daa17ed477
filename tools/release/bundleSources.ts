/** Metro names each source by its path from the repository root. */
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(dev|e2e|tools)\//,
  /^\/(apps|packages)\/(?!.*\/node_modules\/).*(\/test\/|\.test\.)/,
  /\/node_modules\/(sql\.js|react-native-web)\//,
]

export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(source => DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(source)))
}
