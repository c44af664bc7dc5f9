export * from './actions/admitToRun'
export * from './actions/driveRun'
export { createRunDriver } from './runDriver'
export { runSlice, selectRun } from './runSlice'
