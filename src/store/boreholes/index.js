export * from './actions/editBoreholes'
export { boreholesSlice, selectBorehole, selectBoreholesAt } from './boreholesSlice'
export { summariseSurveys } from './summary'
