import OwnLocationContent from './OwnLocationContent';
import PeerLocationContent from './PeerLocationContent';

const LocationContent = ({message, onLongPress}) => {
  const {lat, lon, accuracyM, createdAt, fixAgeMs, senderId} = message;
  const fix = {lat, lon, accuracyM, measuredAtMs: createdAt - fixAgeMs};
  return message.isOwn ? (
    <OwnLocationContent fix={fix} onLongPress={onLongPress} />
  ) : (
    <PeerLocationContent
      fix={fix}
      peerId={senderId}
      onLongPress={onLongPress}
    />
  );
};

export default LocationContent;
