import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {goOnline} from '../../redux/connectionThunks';
import {selectReachableCount} from '../../redux/peersSlice';
import {SECOND_MS} from '../../utils/time';
import ChannelActions from '../channel/ChannelActions';
import {useHasElapsed} from '../hooks/useHasElapsed';
import {useRunThunk} from '../hooks/useRunThunk';
import EmptyState from '../kit/EmptyState';
import PillButton from '../kit/PillButton';
import AloneHelp from './AloneHelp';
import ConnectionHint from './ConnectionHint';
import LogoHalo from './LogoHalo';

const HELP_DELAY_MS = 30 * SECOND_MS;

/** Explains an empty channel. With people in range, it renders `children`. */
const ChannelEmptyState = ({children = null}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  // Home shows the connection hint above its tabs.
  const isInHome = useNavigation().getState().type === 'tab';
  const status = useSelector(state => state.connection.status);
  const onlineSinceMs = useSelector(state => state.connection.onlineSinceMs);
  const number = useSelector(state => state.connection.channel.number);
  const hasPeers = useSelector(state => selectReachableCount(state) > 0);
  const isHelpDue = useHasElapsed(onlineSinceMs, HELP_DELAY_MS);

  if (hasPeers) {
    return children;
  }
  if (status === 'offline') {
    return (
      <EmptyState
        illustration={<LogoHalo />}
        title={t('home.offlineTitle')}
        message={t('home.offlineMessage', {number})}
      >
        {!isInHome && <ConnectionHint />}
        <PillButton
          label={t('common.goOnline')}
          onPress={() => runThunk(goOnline())}
        />
        <ChannelActions />
      </EmptyState>
    );
  }
  if (isHelpDue) {
    return <AloneHelp />;
  }
  return (
    <EmptyState
      illustration={<LogoHalo isSearching />}
      title={t('home.searchingTitle')}
      message={t('home.searchingMessage', {number})}
    >
      <ChannelActions />
    </EmptyState>
  );
};

export default ChannelEmptyState;
