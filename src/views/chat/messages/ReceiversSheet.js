import {useTranslation} from 'react-i18next';

import BottomSheet from '../../kit/BottomSheet';
import PeerRow from '../../people/PeerRow';

/** Lists who acknowledged a group `message`; hidden without one. */
const ReceiversSheet = ({message, onClose}) => {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={Boolean(message)}
      title={message && t('chat.receivedBy', {count: message.receivedCount})}
      isPadded={false}
      onClose={onClose}
    >
      {message?.receiverIds.map(peerId => (
        <PeerRow key={peerId} peerId={peerId} />
      ))}
    </BottomSheet>
  );
};

export default ReceiversSheet;
