import { createRoot } from 'react-dom/client'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { App } from '../src/App'
import { createAppStore } from '../src/store'
import { Panel } from './panel/Panel'
import { addSampleData } from './sampleData'
import { createSimulator } from './simulator'
import { workTheCable } from './simulator/technician'
import { createBrowserServices } from './standIns'

const VISITED = 'keyway-visited'
const RIG_STATE_KEY = 'keyway-rig'

const options = Object.fromEntries(new URLSearchParams(location.search))
const storage = createAsyncStorage('keyway')
const simulator = createSimulator(options)
const { services, activity } = createBrowserServices(simulator, storage)
const store = createAppStore(services)
workTheCable(simulator, store)

// A reload restarts the app, not the instruments.
Object.assign(simulator.rig, JSON.parse(localStorage.getItem(RIG_STATE_KEY)))
addEventListener('pagehide', () => {
  localStorage.setItem(RIG_STATE_KEY, JSON.stringify(simulator.rig, ['depthM', 'goalM', 'turnDeg', 'encoderErrorM']))
})

const isFirstVisit = !localStorage.getItem(VISITED)
localStorage.setItem(VISITED, 'yes')
if (isFirstVisit && !('fresh' in options)) await addSampleData(store)

async function reinstall (search) {
  await storage.clear()
  localStorage.removeItem(VISITED)
  simulator.rig.encoderErrorM = 0
  location.assign(location.pathname + search)
}

document.body.classList.toggle('unframed', 'unframed' in options)
createRoot(document.getElementById('app')).render(<App store={store} services={services} />)
createRoot(document.getElementById('panel')).render(<Panel simulator={simulator} activity={activity} onReinstall={reinstall} />)
