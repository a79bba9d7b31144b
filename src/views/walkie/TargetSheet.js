import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {foldText} from '../../messaging/textRules';
import {selectReachablePeers} from '../../redux/peersSlice';
import {selectTalkTarget} from '../../redux/voiceThunks';
import AppText from '../kit/AppText';
import BottomSheet from '../kit/BottomSheet';
import Icon from '../kit/Icon';
import TextField from '../kit/TextField';
import TargetRow from './TargetRow';

const TargetSheet = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const peers = useSelector(selectReachablePeers);
  const targetPeerId = useSelector(state => state.voice.targetPeerId);
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());

  const closeSheet = () => {
    setQuery('');
    onClose();
  };

  const chooseTarget = peerId => {
    dispatch(selectTalkTarget(peerId));
    closeSheet();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('walkie.talkTo')}
      isPadded={false}
      isScrollable={false}
      onClose={closeSheet}
    >
      <Inset>
        <TextField
          label={t('walkie.searchByName')}
          placeholder={t('walkie.searchByName')}
          isLabelHidden
          leading={<Icon name="search" />}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </Inset>
      <FlatList
        data={peers.filter(({name}) => foldText(name).includes(foldedQuery))}
        keyboardShouldPersistTaps="handled"
        renderItem={({item: peer}) => (
          <TargetRow
            peer={peer}
            isSelected={peer.id === targetPeerId}
            onPress={() => chooseTarget(peer.id)}
          />
        )}
        ListEmptyComponent={
          <Inset>
            <AppText tone="secondaryText" isCentered>
              {t('walkie.noMatch')}
            </AppText>
          </Inset>
        }
      />
    </BottomSheet>
  );
};

const Inset = styled.View`
  padding: 8px 16px;
`;

export default TargetSheet;
