import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectHasOtherAlerts, selectVisibleAlerts} from '../../redux/sosSlice';
import {dismissAlerts, showAlert} from '../../redux/sosThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import PillButton from '../kit/PillButton';

const CONTENT_STYLE = {gap: 8, paddingHorizontal: 16, paddingVertical: 4};

/** Moves between alerts while several people have sent an SOS. */
const AlertSwitcher = ({openSenderId}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const alerts = useSelector(selectVisibleAlerts);
  const hasOtherAlerts = useSelector(selectHasOtherAlerts);
  const activeCount = alerts.filter(({isActive}) => isActive).length;
  if (!hasOtherAlerts) {
    return null;
  }

  const renderChip = ({item: {senderId, name, isActive}}) => (
    <PillButton
      label={name}
      icon={isActive ? 'warning' : 'check-circle'}
      variant={senderId === openSenderId ? 'inverse' : 'inverseOutline'}
      aria-selected={senderId === openSenderId}
      isCompact
      onPress={() => dispatch(showAlert(senderId))}
    />
  );

  return (
    <Column>
      <TitleRow>
        <Title variant="secondary" tone="onPrimary" isBold>
          {activeCount > 0 && t('sos.alert.count', {count: activeCount})}
        </Title>
        <PillButton
          label={t('sos.alert.dismissAll')}
          variant="inverseText"
          isCompact
          onPress={() =>
            runThunk(dismissAlerts(alerts.map(({senderId}) => senderId)))
          }
        />
      </TitleRow>
      <FlatList
        horizontal
        data={alerts}
        extraData={openSenderId}
        keyExtractor={({senderId}) => senderId}
        renderItem={renderChip}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
      />
    </Column>
  );
};

const Column = styled.View`
  padding-top: 4px;
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
  padding-start: 16px;
`;

const Title = styled(AppText)`
  flex: 1;
`;

export default AlertSwitcher;
