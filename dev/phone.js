import { AppRegistry } from 'react-native'

import { name } from '../app.json'
import { App } from '../src/App'
import { createPhoneServices } from '../src/device'
import { createAppStore } from '../src/store'
import { createSimulator } from './simulator'
import { workTheCable } from './simulator/technician'

const simulator = createSimulator()
const services = createPhoneServices()
services.links.Simulator = simulator.link

const store = createAppStore(services)
workTheCable(simulator, store)

AppRegistry.registerComponent(name, () => function KeywayWithSimulator () {
  return <App store={store} services={services} />
})
