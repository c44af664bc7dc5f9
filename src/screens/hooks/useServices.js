import { createContext, use } from 'react'

export const ServicesContext = createContext(null)

/** @returns {import('../../store').Services} */
export function useServices () {
  return use(ServicesContext)
}
