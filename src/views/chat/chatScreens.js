import DirectChatScreen from './DirectChatScreen';
import OutboxScreen from './OutboxScreen';
import PhrasesScreen from './phrases/PhrasesScreen';
import SearchScreen from './search/SearchScreen';

const chatScreens = {
  DirectChat: DirectChatScreen,
  Outbox: OutboxScreen,
  Phrases: PhrasesScreen,
  Search: SearchScreen,
};

export default chatScreens;
