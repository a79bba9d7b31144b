import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {getConversationPeerId} from '../../messaging/conversationIds';
import {selectLocationErrorCode} from '../../redux/sosSlice';
import {shareLocation} from '../../redux/sosThunks';
import {useErrorText} from '../hooks/useErrorText';
import {useRuntimeContext} from '../hooks/useRuntimeContext';
import BottomSheet from '../kit/BottomSheet';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import OwnPosition from './OwnPosition';
import {useSensorFeed} from './useSensorFeed';

/** Shows the position that would be sent, and sends it on confirmation. */
const ShareLocationDialog = ({
  conversationId,
  replyToId,
  isVisible,
  onSent,
  onClose,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const {positionFeed} = useRuntimeContext().sos;
  const [isSending, setIsSending] = useState(false);
  const [sendError, setSendError] = useState(null);
  const canLocate = !useSelector(selectLocationErrorCode);
  const passphrase = useSelector(state => state.connection.channel.passphrase);
  const snapshot = useSensorFeed(positionFeed, isVisible && canLocate);
  const fix = canLocate ? snapshot.fix : null;
  const isPublic = !passphrase && !getConversationPeerId(conversationId);

  const closeDialog = () => {
    setSendError(null);
    onClose();
  };

  const sendFix = async () => {
    setIsSending(true);
    try {
      await dispatch(shareLocation(conversationId, fix, replyToId));
      onSent?.();
      closeDialog();
    } catch (error) {
      setSendError(error);
    }
    setIsSending(false);
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('location.share.title')}
      onClose={closeDialog}
      footer={
        <PillButton
          label={t(isPublic ? 'location.share.confirmPublic' : 'common.share')}
          icon="my-location"
          disabled={!fix}
          isLoading={isSending}
          onPress={sendFix}
        />
      }
    >
      <OwnPosition fix={fix} />
      {isPublic && (
        <Notice icon="public" message={t('location.share.publicWarning')} />
      )}
      {sendError && (
        <Notice variant="danger" message={getErrorText(sendError)} />
      )}
    </BottomSheet>
  );
};

export default ShareLocationDialog;
