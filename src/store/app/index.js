export * from './appSlice'
