/** Returns a function that runs async jobs one at a time, in order. A job's failure reaches its own caller only. */
export function createQueue () {
  let last = Promise.resolve()
  return job => {
    const result = last.then(job)
    last = result.catch(() => {})
    return result
  }
}
