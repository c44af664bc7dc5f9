export * from './actions/pairing'
export * from './actions/readWhenSteady'
export { linkSlice, selectCalibration, selectConnected, selectLink, selectReadyProbe } from './linkSlice'
export { createLiveFeed } from './liveFeed'
