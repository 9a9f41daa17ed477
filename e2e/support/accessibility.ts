import { AxeBuilder } from "@axe-core/playwright"
import type { Page } from "@playwright/test"

/** Returns one line for each element of the current screen with a serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}
