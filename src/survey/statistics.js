export function mean (values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

export function median (values) {
  const sorted = [...values].sort((a, b) => a - b)
  const middle = sorted.length >> 1
  return sorted.length % 2 ? sorted[middle] : (sorted[middle - 1] + sorted[middle]) / 2
}

/** The sample standard deviation (n − 1); 0 for fewer than two values. */
export function standardDeviation (values) {
  if (values.length < 2) return 0
  const centre = mean(values)
  return Math.sqrt(values.reduce((sum, value) => sum + (value - centre) ** 2, 0) / (values.length - 1))
}

/** The least-squares slope through three or more `[x, y]` points, and its standard error. */
export function fitLine (points) {
  const meanX = mean(points.map(([x]) => x))
  const meanY = mean(points.map(([, y]) => y))
  const sum = term => points.reduce((total, [x, y]) => total + term(x - meanX, y - meanY), 0)

  const spreadX = sum(x => x * x)
  const slope = sum((x, y) => x * y) / spreadX
  return { slope, slopeError: Math.sqrt(sum((x, y) => (y - slope * x) ** 2) / (points.length - 2) / spreadX) }
}
