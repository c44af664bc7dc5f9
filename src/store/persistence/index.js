export { createEngine } from './engine'
export { createRecordKeeper } from './recordKeeper'
export { createRowStore } from './rowStore'
export { withStaging } from './staging'
