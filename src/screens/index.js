import { BoreholeFormScreen } from './BoreholeFormScreen/BoreholeFormScreen'
import { BoreholeScreen } from './BoreholeScreen/BoreholeScreen'
import { CompareScreen } from './CompareScreen/CompareScreen'
import { ConnectScreen } from './ConnectScreen/ConnectScreen'
import { ExportScreen } from './ExportScreen/ExportScreen'
import { ImportScreen } from './ImportScreen/ImportScreen'
import { SettingsScreen } from './SettingsScreen/SettingsScreen'
import { SiteFormScreen } from './SiteFormScreen/SiteFormScreen'
import { SiteScreen } from './SiteScreen/SiteScreen'
import { SitesScreen } from './SitesScreen/SitesScreen'
import { SurveyReviewScreen } from './SurveyReviewScreen/SurveyReviewScreen'
import { SurveyRunScreen } from './SurveyRunScreen/SurveyRunScreen'
import { ZeroCheckScreen } from './ZeroCheckScreen/ZeroCheckScreen'

export { SaveErrorDialog } from './components/SaveErrorDialog'
export { CrashScreen } from './CrashScreen/CrashScreen'
export { ServicesContext } from './hooks/useServices'
export { OpeningScreen } from './OpeningScreen/OpeningScreen'

/** By route name. The first is the home screen. */
export const SCREENS = {
  Sites: SitesScreen,
  SiteForm: SiteFormScreen,
  Site: SiteScreen,
  BoreholeForm: BoreholeFormScreen,
  Borehole: BoreholeScreen,
  Connect: ConnectScreen,
  ZeroCheck: ZeroCheckScreen,
  SurveyRun: SurveyRunScreen,
  SurveyReview: SurveyReviewScreen,
  Compare: CompareScreen,
  Export: ExportScreen,
  Import: ImportScreen,
  Settings: SettingsScreen
}
