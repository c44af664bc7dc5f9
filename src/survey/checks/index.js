export { surveyConcerns } from './concerns'
export { attributeToFirstPass, checkReading, isRepeatedInSecondPass } from './liveChecks'
export { indexPreviousSurvey } from './previousSurvey'
