import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {removeRecentChannel} from '../../redux/connectionThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import IconButton from '../kit/IconButton';
import ListRow from '../kit/ListRow';
import SectionLabel from '../kit/SectionLabel';

const RecentChannels = ({onSelect}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const channels = useSelector(state => state.connection.recentChannels);
  if (channels.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionLabel>{t('channel.recent')}</SectionLabel>
      {channels.map(channel => (
        <Row key={channel.id}>
          <ChannelRow
            icon={channel.passphrase ? 'lock' : 'public'}
            title={t('common.channel', {number: channel.number})}
            subtitle={channel.passphrase ?? t('channel.public')}
            trailing={null}
            onPress={() => onSelect(channel)}
          />
          <IconButton
            icon="close"
            label={t('channel.forget', {number: channel.number})}
            onPress={() => runThunk(removeRecentChannel(channel.id))}
          />
        </Row>
      ))}
    </View>
  );
};

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  margin: 0 -12px;
`;

const ChannelRow = styled(ListRow)`
  flex: 1;
  padding: 6px 12px;
  border-radius: 12px;
`;

export default RecentChannels;
