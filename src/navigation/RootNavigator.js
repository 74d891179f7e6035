import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch, useSelector } from 'react-redux';
import { colors } from '../config/theme';
import useReducedMotion from '../hooks/useReducedMotion';
import LanguageScreen from '../screens/LanguageScreen';
import { readClock } from '../state/entitlementThunks';
import { parentScreensLeft } from '../state/gateSlice';
import { selectUiLanguage } from '../state/selectors/settings';
import RouteGuard from './RouteGuard';
import { isParentRoute, SCREENS } from './screens';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

function renderGuardedScreen({ route, children }) {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}

export default function RootNavigator() {
  const dispatch = useDispatch();
  const hasLanguage = useSelector(selectUiLanguage) !== null;
  const animation = useReducedMotion() ? 'fade' : 'default';

  function handleStateChange({ routes, index }) {
    dispatch(readClock());
    if (!isParentRoute(routes[index])) {
      dispatch(parentScreensLeft());
    }
  }

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      // The navigator also starts afresh at Home after the error boundary recovers.
      onReady={() => dispatch(parentScreensLeft())}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenLayout={renderGuardedScreen}
        screenOptions={{ headerShown: false, animation }}
      >
        {hasLanguage ? (
          Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))
        ) : (
          <Stack.Screen name="Language" component={LanguageScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
