import { View } from 'react-native';
import Svg from 'react-native-svg';
import {
  AssistantScene,
  RemoteStartScene,
  ReserveFinishScene,
} from './onboardingScenes';
import {
  DoneScene,
  DrumScene,
  NetworkButtonScene,
  NoApplianceScene,
  PairingScene,
  TopLoadScene,
  WifiScene,
} from './registrationScenes';
import { Backdrop } from './shapes';
import {
  ErrorScene,
  HouseholdScene,
  LocationScene,
  NoHistoryScene,
  NoNotificationsScene,
  NoOrdersScene,
  NoResultsScene,
  NoRunsScene,
  OfflineScene,
} from './stateScenes';

const scenes = {
  drumWasher: DrumScene,
  topLoadWasher: TopLoadScene,
  networkButton: NetworkButtonScene,
  wifi: WifiScene,
  pairing: PairingScene,
  done: DoneScene,
  noWasher: NoApplianceScene,
  noHistory: NoHistoryScene,
  noNotifications: NoNotificationsScene,
  noRuns: NoRunsScene,
  noResults: NoResultsScene,
  noOrders: NoOrdersScene,
  location: LocationScene,
  household: HouseholdScene,
  error: ErrorScene,
  offline: OfflineScene,
  remoteStart: RemoteStartScene,
  reserveFinish: ReserveFinishScene,
  assistant: AssistantScene,
};

export type IllustrationName = keyof typeof scenes;

interface Props {
  name: IllustrationName;
  width?: number;
}

/** Decorative, with a 4:3 aspect ratio. */
export function Illustration({ name, width = 200 }: Props) {
  const Scene = scenes[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={width * 0.75} viewBox="0 0 240 180">
        <Backdrop />
        <Scene />
      </Svg>
    </View>
  );
}
