import BlockedPeersScreen from '../people/BlockedPeersScreen';
import NearbyScreen from '../people/NearbyScreen';
import SafetyNumberScreen from '../people/SafetyNumberScreen';
import ScanSafetyNumberScreen from '../people/ScanSafetyNumberScreen';
import DirectChatScreen from './DirectChatScreen';
import OutboxScreen from './OutboxScreen';
import PhrasesScreen from './phrases/PhrasesScreen';
import SearchScreen from './search/SearchScreen';

const chatScreens = {
  BlockedPeers: BlockedPeersScreen,
  DirectChat: DirectChatScreen,
  Nearby: NearbyScreen,
  Outbox: OutboxScreen,
  Phrases: PhrasesScreen,
  SafetyNumber: SafetyNumberScreen,
  ScanSafetyNumber: ScanSafetyNumberScreen,
  Search: SearchScreen,
};

export default chatScreens;
