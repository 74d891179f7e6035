import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import ConnectionRequired from '../components/ConnectionRequired';
import ParentGate from '../components/ParentGate';
import { selectAccess } from '../state/selectors/access';
import { selectHasGatePass } from '../state/selectors/gate';
import { getRouteResource } from './routeResources';
import { isParentRoute } from './screens';

// An attempt or round that is under way may finish.
const ENTRY_CHECKED_ROUTES = [
  'Exercise',
  'Review',
  'VerbTest',
  'ListeningRound',
];

function selectRouteAccess(state, route) {
  if (isParentRoute(route)) {
    return selectHasGatePass(state) ? 'open' : 'passRequired';
  }
  const resource = getRouteResource(route);
  return resource === null ? 'open' : selectAccess(state, resource);
}

function BlockedRoute({ route, access }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // Going back skips a route that was blocked beneath another, so the gate shows only once.
  const [isSkipped] = useState(!isFocused);

  useEffect(() => {
    if (isSkipped && isFocused) {
      navigation.goBack();
    }
  }, [navigation, isSkipped, isFocused]);

  function openPaywall() {
    const { name, params } = route;
    navigation.replace('Paywall', { lockedRoute: { name, params } });
  }

  if (isSkipped) {
    return null;
  }
  if (access === 'connectionRequired') {
    return <ConnectionRequired />;
  }
  return access === 'passRequired' ? (
    <ParentGate purpose="parentScreens" />
  ) : (
    <ParentGate purpose="lockedContent" onPass={openPaywall} />
  );
}

/** Renders `children`, the screen of `route`, only if the gate and the entitlement allow it. */
export default function RouteGuard({ route, children }) {
  const access = useSelector(state => selectRouteAccess(state, route));
  const [isUnderWay, setIsUnderWay] = useState(false);
  const isOpen = access === 'open';

  if (isOpen && !isUnderWay && ENTRY_CHECKED_ROUTES.includes(route.name)) {
    setIsUnderWay(true);
  }

  return isOpen || isUnderWay ? (
    children
  ) : (
    <BlockedRoute route={route} access={access} />
  );
}
