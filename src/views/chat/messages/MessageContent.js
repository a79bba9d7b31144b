import AppText from '../../kit/AppText';
import FileContent from '../../media/FileContent';
import PhotoContent from '../../media/PhotoContent';
import LocationContent from '../../sos/LocationContent';
import SosMessageContent from '../../sos/SosMessageContent';
import VoiceMessageContent from '../../walkie/VoiceMessageContent';

const CONTENT_COMPONENTS = {
  file: FileContent,
  location: LocationContent,
  photo: PhotoContent,
  sos: SosMessageContent,
  voice: VoiceMessageContent,
};

const MessageContent = ({message, onLongPress}) => {
  if (message.kind === 'text') {
    return (
      <AppText tone={message.isOwn ? 'onPrimary' : 'text'} isUserText>
        {message.body}
      </AppText>
    );
  }
  const Content = CONTENT_COMPONENTS[message.kind];
  // The list recycles rows, and the key keeps one message's state out of the next.
  return (
    <Content key={message.id} message={message} onLongPress={onLongPress} />
  );
};

export default MessageContent;
