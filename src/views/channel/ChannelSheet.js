import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectReachableCount} from '../../redux/peersSlice';
import {useErrorText} from '../hooks/useErrorText';
import BottomSheet from '../kit/BottomSheet';
import ConfirmDialog from '../kit/ConfirmDialog';
import PillButton from '../kit/PillButton';
import ChannelNumberField from './ChannelNumberField';
import ChannelShortcut from './ChannelShortcut';
import PassphraseField from './PassphraseField';
import RecentChannels from './RecentChannels';
import {useChannelForm} from './useChannelForm';
import {useCreateGroup} from './useCreateGroup';

const ChannelSheet = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const {createGroup} = useCreateGroup();
  const {values, hasDraft, errorCode, isSubmitting, updateValues, saveChannel} =
    useChannelForm(onClose);
  const currentNumber = useSelector(state => state.connection.channel.number);
  const hasPeers = useSelector(state => selectReachableCount(state) > 0);
  const [isConfirmingGroup, setIsConfirmingGroup] = useState(false);
  const isNumberError = errorCode === 'CHANNEL_INVALID';
  const handleSave = () => saveChannel(values);

  // The invite must be for the channel that the sheet shows.
  const handleInvite = async () => {
    if (!hasDraft || (await handleSave())) {
      navigation.navigate('Invite');
    }
  };

  const handleCreateGroup = () => {
    setIsConfirmingGroup(false);
    onClose();
    createGroup();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('channel.title')}
      footer={
        <PillButton
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      }
      onClose={onClose}
    >
      <ChannelNumberField
        value={values.number}
        error={isNumberError && getErrorText(errorCode)}
        onChangeText={number => updateValues({number})}
      />
      <PassphraseField
        value={values.passphrase}
        error={!isNumberError && getErrorText(errorCode)}
        onChangeText={passphrase => updateValues({passphrase})}
        onSubmitEditing={handleSave}
      />
      <Shortcuts>
        <ChannelShortcut
          icon="group-add"
          label={t('channel.createGroup')}
          onPress={
            hasPeers ? () => setIsConfirmingGroup(true) : handleCreateGroup
          }
        />
        <ChannelShortcut
          icon="qr-code-2"
          label={t('invite.open')}
          onPress={handleInvite}
        />
        <ChannelShortcut
          icon="qr-code-scanner"
          label={t('invite.scan')}
          onPress={() => navigation.navigate('ScanInvite')}
        />
      </Shortcuts>
      <RecentChannels onSelect={saveChannel} />
      <ConfirmDialog
        isVisible={isConfirmingGroup}
        title={t('channel.createGroup')}
        message={t('invite.leaving', {number: currentNumber})}
        confirmLabel={t('common.continue')}
        onConfirm={handleCreateGroup}
        onClose={() => setIsConfirmingGroup(false)}
      />
    </BottomSheet>
  );
};

const Shortcuts = styled.View`
  flex-direction: row;
  gap: 8px;
`;

export default ChannelSheet;
