import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {useErrorText} from '../hooks/useErrorText';
import BottomSheet from '../kit/BottomSheet';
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
  const {values, errorCode, isSubmitting, updateValues, saveChannel} =
    useChannelForm(onClose);
  const isNumberError = errorCode === 'CHANNEL_INVALID';
  const handleSave = () => saveChannel(values);

  const handleCreateGroup = () => {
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
          onPress={handleCreateGroup}
        />
        <ChannelShortcut
          icon="qr-code-2"
          label={t('invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
        <ChannelShortcut
          icon="qr-code-scanner"
          label={t('invite.scan')}
          onPress={() => navigation.navigate('ScanInvite')}
        />
      </Shortcuts>
      <RecentChannels onSelect={saveChannel} />
    </BottomSheet>
  );
};

const Shortcuts = styled.View`
  flex-direction: row;
  gap: 8px;
`;

export default ChannelSheet;
