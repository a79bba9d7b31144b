import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {confirmKeyChange, dismissKeyChange} from '../../redux/peerThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import BottomSheet from '../kit/BottomSheet';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import {usePeer} from './usePeer';

/** Warns that a known name has a new key, and asks whether it is one person. */
const KeyChangeNotice = ({keyChange}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const [isReviewing, setIsReviewing] = useState(false);
  const {name} = usePeer(keyChange.newPeerId);
  const title = t('safety.changedTitle', {name});

  const answerWith = thunk => {
    setIsReviewing(false);
    runThunk(thunk);
  };

  return (
    <>
      <Warning
        variant="danger"
        icon="gpp-maybe"
        title={title}
        actionLabel={t('safety.review')}
        onAction={() => setIsReviewing(true)}
      />
      <BottomSheet
        isVisible={isReviewing}
        title={t('safety.title')}
        onClose={() => setIsReviewing(false)}
      >
        <AppText variant="label" tone="danger">
          {title}
        </AppText>
        <AppText tone="secondaryText">{t('safety.changedMessage')}</AppText>
        <Actions>
          <PillButton
            label={t('safety.compare')}
            icon="verified-user"
            onPress={() =>
              navigation.navigate('SafetyNumber', {peerId: keyChange.newPeerId})
            }
          />
          <PillButton
            label={t('safety.samePerson')}
            variant="secondary"
            onPress={() => answerWith(confirmKeyChange(keyChange))}
          />
          <PillButton
            label={t('safety.otherPerson')}
            variant="secondary"
            onPress={() => answerWith(dismissKeyChange(keyChange))}
          />
        </Actions>
      </BottomSheet>
    </>
  );
};

const Warning = styled(Notice)`
  margin: 12px 12px 4px;
`;

const Actions = styled.View`
  gap: 8px;
`;

export default KeyChangeNotice;
