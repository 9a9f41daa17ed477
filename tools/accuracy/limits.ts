export type MetricLimit = { minimum: number } | { maximum: number }

/** Returns one message for each metric in `limits` that is missing from `scores` or outside it. */
export function findViolations(
  scores: Partial<Record<string, number>>,
  limits: Record<string, MetricLimit>
): string[] {
  return Object.entries(limits).flatMap(([name, limit]) => {
    const score = scores[name]
    if (typeof score !== "number") return `${name} is missing from the scores`
    if ("minimum" in limit) {
      return score < limit.minimum ? `${name} is ${score}, expected at least ${limit.minimum}` : []
    }
    return score > limit.maximum ? `${name} is ${score}, expected at most ${limit.maximum}` : []
  })
}
