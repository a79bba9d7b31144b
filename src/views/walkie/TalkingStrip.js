import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import SpeakerStrip from './SpeakerStrip';

/** Names the speaker on screens other than the Walkie tab. */
const TalkingStrip = () => {
  const isFocused = useIsFocused();
  const incoming = useSelector(state => state.voice.incoming);
  return isFocused && incoming ? (
    <SpeakerStrip key={incoming.id} transmission={incoming} />
  ) : null;
};

export default TalkingStrip;
