export { createRun } from './runState'
export { step } from './step'
export { runGauges, runSummary } from './views'
