const RETRY_EVERY_MS = 3000
const RETRY_FOR_MS = 60000

/**
 * Tries at once, then every 3 s for 60 s. An attempt that takes longer delays the next, so that two never overlap.
 * `onFailure(error, isLast)` follows each failed attempt. Returns the function that stops the loop.
 */
export function startRetryLoop (attempt, onFailure) {
  let isStopped = false
  let isOverdue = false
  let pace
  const deadline = setTimeout(() => {
    isOverdue = true
  }, RETRY_FOR_MS)

  function stop () {
    isStopped = true
    clearTimeout(deadline)
    clearTimeout(pace)
  }

  async function tryOnce () {
    const turn = new Promise(resolve => {
      pace = setTimeout(resolve, RETRY_EVERY_MS)
    })
    try {
      await attempt()
      stop()
    } catch (error) {
      if (isStopped) return
      onFailure(error, false)
      await turn
      if (isStopped) return
      if (isOverdue) onFailure(error, true)
      else tryOnce()
    }
  }

  tryOnce()
  return stop
}
