export { Field } from './Field'
export { FormDialog } from './FormDialog'
export { FormScreen } from './FormScreen'
export { useFields } from './useFields'
