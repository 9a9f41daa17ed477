/** Returns methods that do nothing, for native calls whose only effect is visual. */
export function ignoreCalls(...methodNames: string[]): Record<string, () => void> {
  return Object.fromEntries(methodNames.map(name => [name, () => {}]))
}
