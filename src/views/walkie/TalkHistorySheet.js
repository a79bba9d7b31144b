import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectIsPremium} from '../../redux/settingsSlice';
import {clearTalkHistory} from '../../redux/voiceClipThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import BottomSheet from '../kit/BottomSheet';
import Divider from '../kit/Divider';
import ListRow from '../kit/ListRow';
import PillButton from '../kit/PillButton';
import TalkHistoryRow from './TalkHistoryRow';
import {useSetting} from './useSetting';

// After a refund, the user can still play and delete what was recorded.
const selectCanOpenRecordings = state =>
  selectIsPremium(state) || state.voice.recordings.length > 0;

const TalkHistorySheet = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const history = useSelector(state => state.voice.history);
  const canOpenRecordings = useSelector(selectCanOpenRecordings);
  const [isRecordingOn] = useSetting('isRecordingOn');

  const openRecordings = () => {
    onClose();
    navigation.navigate(canOpenRecordings ? 'Recordings' : 'Premium');
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('walkie.history.title')}
      isPadded={false}
      isScrollable={false}
      onClose={onClose}
    >
      <ListRow
        icon="voicemail"
        title={t('recordings.title')}
        value={t(isRecordingOn ? 'common.on' : 'common.off')}
        isPremium
        onPress={openRecordings}
      />
      <Divider />
      <FlatList
        data={history}
        renderItem={({item}) => <TalkHistoryRow entry={item} />}
        ListEmptyComponent={
          <EmptyText>
            <AppText variant="label" isCentered>
              {t('walkie.history.empty')}
            </AppText>
            <AppText variant="secondary" tone="secondaryText" isCentered>
              {t('walkie.history.emptyHint')}
            </AppText>
          </EmptyText>
        }
        ListFooterComponent={
          history.length > 0 ? (
            <PillButton
              variant="text"
              label={t('walkie.history.clear')}
              onPress={() => runThunk(clearTalkHistory())}
            />
          ) : null
        }
      />
    </BottomSheet>
  );
};

const EmptyText = styled.View`
  gap: 4px;
  padding: 32px 24px;
`;

export default TalkHistorySheet;
