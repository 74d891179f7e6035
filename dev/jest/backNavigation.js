import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import RouteGuard from '../../src/navigation/RouteGuard';

/** Returns the names of the routes in the stack, from the bottom. */
export const listRouteNames = () =>
  screen.UNSAFE_getAllByType(RouteGuard).map(({ props }) => props.route.name);

// An open Modal is a dialog window, which receives the button instead of the activity.
function pressAndroidBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) {
    modal.props.onRequestClose();
  } else {
    DeviceEventEmitter.emit('hardwareBackPress');
  }
}

// An open Modal covers the navigator, and the root screen has no swipe.
function swipeIosBack() {
  const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
  if (screen.UNSAFE_queryByType(Modal) || nativeScreens.length === 1) {
    return;
  }
  const { props } = nativeScreens.at(-1);
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  handleSwipe({ nativeEvent: { dismissCount: 1 } });
}

/** Sends the events of Android's back button or of the iOS swipe. */
export const navigateBack = () =>
  act(async () =>
    Platform.OS === 'android' ? pressAndroidBack() : swipeIosBack(),
  );
