import { useEffect } from 'react'
import { AppState, StatusBar } from 'react-native'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider, useDispatch, useSelector } from 'react-redux'

import { i18n } from './i18n'
import { CrashScreen, OpeningScreen, SaveErrorDialog, SCREENS, ServicesContext } from './screens'
import { foregroundChanged, selectApp } from './store/app'
import { noteForeground } from './store/link'
import { openRecords } from './store/records'
import { navigationThemeFor, useDeviceTheme } from './styles'
import { DialogUnderlay, Icon } from './ui'

const Stack = createNativeStackNavigator()
const PAPER_SETTINGS = { icon: props => <Icon {...props} /> }

export function App ({ store, services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemedApp />
            </I18nextProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function ThemedApp () {
  const dispatch = useDispatch()
  const theme = useDeviceTheme()
  const isOpen = useSelector(state => selectApp(state).isOpen)

  useEffect(() => {
    dispatch(openRecords())
    // On Android the store outlives a recreated Activity, whose 'active' event can come before this subscription.
    dispatch(foregroundChanged(AppState.currentState !== 'background'))
    const subscription = AppState.addEventListener('change', state => dispatch(noteForeground(state === 'active')))
    return () => subscription.remove()
  }, [dispatch])

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <DialogUnderlay>
          {isOpen ? <Navigation theme={theme} /> : <OpeningScreen />}
          <SaveErrorDialog />
        </DialogUnderlay>
      </ErrorBoundary>
    </PaperProvider>
  )
}

function Navigation ({ theme }) {
  return (
    <NavigationContainer theme={navigationThemeFor(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => <Stack.Screen key={name} name={name} component={component} />)}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
