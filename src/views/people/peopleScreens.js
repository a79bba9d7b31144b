import BlockedPeersScreen from './BlockedPeersScreen';
import NearbyScreen from './NearbyScreen';
import SafetyNumberScreen from './SafetyNumberScreen';
import ScanSafetyNumberScreen from './ScanSafetyNumberScreen';

const peopleScreens = {
  BlockedPeers: BlockedPeersScreen,
  Nearby: NearbyScreen,
  SafetyNumber: SafetyNumberScreen,
  ScanSafetyNumber: ScanSafetyNumberScreen,
};

export default peopleScreens;
