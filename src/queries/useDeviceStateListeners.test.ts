import NetInfo from '@react-native-community/netinfo';
import { renderHook } from '@testing-library/react-native';

import { createPhone } from '../../test/support/phone';
import { useDeviceStateListeners } from './useDeviceStateListeners';

it('reads the network state again on a return to the foreground', () => {
  const phone = createPhone();
  renderHook(useDeviceStateListeners);
  phone.setAppState('background');
  jest.mocked(NetInfo.refresh).mockClear();

  phone.setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
