import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {blockSosSender, closeAlert, dismissAlerts} from '../../redux/sosThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import ConfirmDialog from '../kit/ConfirmDialog';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';

const AlertActions = ({senderId, name}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const walkieRoute = {
    name: 'Home',
    params: {screen: 'Walkie', params: {targetPeerId: senderId}},
  };
  const chatRoute = {name: 'DirectChat', params: {peerId: senderId}};
  const actions = [
    {id: 'talk', icon: 'mic', onPress: () => runThunk(closeAlert(walkieRoute))},
    {
      id: 'message',
      icon: 'chat',
      onPress: () => runThunk(closeAlert(chatRoute)),
    },
    {
      id: 'dismiss',
      icon: 'visibility-off',
      onPress: () => runThunk(dismissAlerts([senderId])),
    },
    {id: 'block', icon: 'block', onPress: () => setIsConfirmingBlock(true)},
  ];

  const blockSender = () => {
    setIsConfirmingBlock(false);
    runThunk(blockSosSender(senderId));
  };

  const renderAction = ({id, icon, onPress}) => (
    <Action key={id} label={t(`sos.alert.${id}`)} onPress={onPress}>
      <Icon name={icon} tone="onPrimary" />
      <AppText
        variant="caption"
        size={13}
        maxScale={1.2}
        tone="onPrimary"
        isBold
        isCentered
      >
        {t(`sos.alert.${id}`)}
      </AppText>
    </Action>
  );

  // Long labels wrap into two rows of two.
  return (
    <Row>
      <Pair>{actions.slice(0, 2).map(renderAction)}</Pair>
      <Pair>{actions.slice(2).map(renderAction)}</Pair>
      <ConfirmDialog
        isVisible={isConfirmingBlock}
        title={t('people.blockTitle', {name})}
        message={t('people.blockMessage')}
        confirmLabel={t('sos.alert.block')}
        isDestructive
        onConfirm={blockSender}
        onClose={() => setIsConfirmingBlock(false)}
      />
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: 0 -8px -16px;
`;

const Pair = styled.View`
  flex-grow: 1;
  flex-direction: row;
`;

const Action = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
  min-width: 64px;
  min-height: 52px;
  padding: 6px 4px;
  border-radius: 12px;
`;

export default AlertActions;
