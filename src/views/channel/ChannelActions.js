import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import PillButton from '../kit/PillButton';
import {useCreateGroup} from './useCreateGroup';

/** The ways to get onto a channel with others, for an empty state. */
const ChannelActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {createGroup, isCreating} = useCreateGroup();
  const isPrivate = useSelector(state =>
    Boolean(state.connection.channel.passphrase),
  );

  return (
    <>
      {isPrivate ? (
        <PillButton
          label={t('invite.open')}
          icon="qr-code-2"
          variant="secondary"
          onPress={() => navigation.navigate('Invite')}
        />
      ) : (
        <PillButton
          label={t('channel.createGroup')}
          icon="group-add"
          variant="secondary"
          isLoading={isCreating}
          onPress={createGroup}
        />
      )}
      <PillButton
        label={t('invite.scan')}
        icon="qr-code-scanner"
        variant="text"
        onPress={() => navigation.navigate('ScanInvite')}
      />
    </>
  );
};

export default ChannelActions;
