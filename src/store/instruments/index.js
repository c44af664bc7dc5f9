export * from './actions/editInstruments'
export { instrumentId, instrumentsSlice, selectInstrument, selectLastPair } from './instrumentsSlice'
export { selectZeroChecks, zeroChecksSlice } from './zeroChecksSlice'
