import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {decodeInvite} from '../../mesh/channel';
import {showNotice} from '../../redux/appSlice';
import {changeChannel, goOnline} from '../../redux/connectionThunks';
import {useErrorText} from '../hooks/useErrorText';
import {useRunThunk} from '../hooks/useRunThunk';
import {useSubmit} from '../hooks/useSubmit';
import ConfirmDialog from '../kit/ConfirmDialog';
import FieldMessage from '../kit/FieldMessage';
import Notice from '../kit/Notice';
import QrScanView from '../kit/QrScanView';
import ScreenLayout from '../kit/ScreenLayout';

const isSameChannel = (first, second) =>
  first.number === second.number && first.passphrase === second.passphrase;

const ScanInviteScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const getErrorText = useErrorText();
  const {submitThunk, isSubmitting, errorCode} = useSubmit();
  const {channel, status} = useSelector(state => state.connection);
  const [invite, setInvite] = useState(null);
  const [isForeign, setIsForeign] = useState(false);

  const handleCode = text => {
    // The invite that the user is reading must be the one that gets joined.
    if (invite) {
      return;
    }
    const scanned = decodeInvite(text);
    setIsForeign(!scanned);
    if (scanned && status === 'online' && isSameChannel(scanned, channel)) {
      dispatch(showNotice({key: 'invite.alreadyJoined'}));
    } else {
      setInvite(scanned);
    }
  };

  const joinChannel = async () => {
    if (await submitThunk(changeChannel(invite))) {
      navigation.popTo('Home', {screen: 'Group'});
      if (status === 'offline') {
        runThunk(goOnline());
      }
    }
  };

  return (
    <ScreenLayout title={t('invite.scan')}>
      <QrScanView onCode={handleCode}>
        <Notice
          variant={isForeign ? 'danger' : 'info'}
          icon="qr-code-2"
          title={isForeign && t('invite.foreign')}
          message={t('invite.scanHint')}
        />
      </QrScanView>
      {invite && (
        <ConfirmDialog
          isVisible
          title={t('invite.joinTitle', {number: invite.number})}
          message={t(
            invite.passphrase ? 'channel.privateHint' : 'channel.publicHint',
          )}
          confirmLabel={t('invite.join')}
          isLoading={isSubmitting}
          onConfirm={joinChannel}
          onClose={() => setInvite(null)}
        >
          <FieldMessage
            error={getErrorText(errorCode)}
            hint={
              !isSameChannel(invite, channel) &&
              t('invite.leaving', {number: channel.number})
            }
          />
        </ConfirmDialog>
      )}
    </ScreenLayout>
  );
};

export default ScanInviteScreen;
