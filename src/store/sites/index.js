export * from './actions/editSites'
export { selectSite, selectSiteList, sitesSlice } from './sitesSlice'
