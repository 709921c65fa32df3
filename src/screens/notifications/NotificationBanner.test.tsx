import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../../components/ui';
import { ThemeProvider } from '../../context/ThemeContext';
import { NotificationBanner } from './NotificationBanner';

const NOTIFICATION = {
  notificationId: 'notification-1',
  applianceId: null,
  kind: 'runFinished',
  title: 'Title',
  body: 'Body.',
};

/** Offers a vertical move to the pan responder, as React Native's responder system does. */
function moveFinger(deltaY: number) {
  const touch = {
    touchActive: true,
    currentTimeStamp: 1,
    previousPageY: 100,
    currentPageY: 100 + deltaY,
  };
  const event = {
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: 1,
      touchBank: [touch],
    },
  };
  const { props } = screen.UNSAFE_root.find(
    node => node.props.onMoveShouldSetResponderCapture,
  );
  if (props.onMoveShouldSetResponderCapture(event))
    props.onResponderGrant(event);
}

it.each([
  ['an upward swipe dismisses the banner', -30, 1],
  ['the slight move of a tap does not dismiss the banner', -3, 0],
])('%s', async (_title, deltaY, expectedDismissCount) => {
  const onDismiss = jest.fn();
  render(
    <SafeAreaProvider>
      <ThemeProvider>
        <ToastProvider>
          <NotificationBanner
            notification={NOTIFICATION}
            replacedCount={0}
            onOpen={jest.fn()}
            onDismiss={onDismiss}
          />
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaProvider>,
  );
  await screen.findByText('Title');

  moveFinger(deltaY);

  expect(onDismiss).toHaveBeenCalledTimes(expectedDismissCount);
});
