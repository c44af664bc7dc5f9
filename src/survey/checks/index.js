export { surveyConcerns } from './concerns'
export { checkReading } from './liveChecks'
export { indexPreviousSurvey } from './previousSurvey'
