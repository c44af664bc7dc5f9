import { AppRegistry } from 'react-native'

import { name } from './app.json'
import { App } from './src/App'
import { createPhoneServices } from './src/device'
import { createAppStore } from './src/store'

const services = createPhoneServices()
const store = createAppStore(services)

AppRegistry.registerComponent(name, () => function Keyway () {
  return <App store={store} services={services} />
})
