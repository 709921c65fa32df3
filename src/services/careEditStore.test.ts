import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadCareEdits } from './careEditStore';

it('the edits that release 1.0 stored are readable', async () => {
  const json = `[
    {"id":"1","applianceId":"a","part":"tub","change":{"lastCleanedAt":"2027-01-12"},"editedAt":"2027-01-12T10:00:00.000Z"},
    {"id":"2","applianceId":"a","part":"drainFilter","change":{"intervalDays":14},"editedAt":"2027-01-12T10:01:00.000Z"}
  ]`;
  await AsyncStorage.setItem('spinwell.careEdits.user-1', json);

  expect(await loadCareEdits('user-1')).toMatchObject(JSON.parse(json));
});
