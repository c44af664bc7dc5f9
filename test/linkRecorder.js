/** Records the events of a ProbeLink for a test that runs on fake timers. */
export function recordLinkEvents (link) {
  const events = []
  link.subscribe(event => events.push(event))
  const getEvents = type => events.filter(event => event.type === type)

  return {
    getEvents,
    getStatus: kind => getEvents('status').findLast(event => event.kind === kind),
    getRadioProblem: () => getEvents('radio').at(-1).problem,
    getFoundNames: () => [...new Set(getEvents('found').map(device => device.name))]
  }
}

/** Advances the fake timers by `durationMs`, then returns the promise's value, or its rejection reason. */
export async function settleWithin (durationMs, promise) {
  const outcome = promise.catch(error => error)
  await jest.advanceTimersByTimeAsync(durationMs)
  return outcome
}
