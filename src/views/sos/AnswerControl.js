import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import ConfirmDialog from '../kit/ConfirmDialog';
import Icon from '../kit/Icon';
import PillButton from '../kit/PillButton';

/** "I'm on my way", and a way back, so nobody waits for help that is not coming. */
const AnswerControl = ({name, isOnWay, onAnswer}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  const withdrawHelp = () => {
    setIsConfirming(false);
    onAnswer(false);
  };

  if (!isOnWay) {
    return (
      <PillButton
        label={t('sos.alert.offerHelp')}
        icon="directions-run"
        variant="inverse"
        onPress={() => onAnswer(true)}
      />
    );
  }
  return (
    <Row>
      <Icon name="check-circle" size={20} tone="onPrimary" />
      <Status
        aria-live="polite"
        variant="secondary"
        maxScale={1.3}
        tone="onPrimary"
        isBold
      >
        {t('sos.alert.helpOffered')}
      </Status>
      <WithdrawButton
        label={t('sos.alert.withdrawHelp')}
        variant="inverse"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('sos.alert.withdrawTitle', {name})}
        confirmLabel={t('sos.alert.withdrawHelp')}
        isDestructive
        onConfirm={withdrawHelp}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: 52px;
  padding-vertical: 6px;
  padding-start: 14px;
  padding-end: 6px;
  border-radius: 28px;
  background-color: ${({theme}) => theme.colors.headerControl};
`;

const Status = styled(AppText)`
  flex: 1;
`;

const WithdrawButton = styled(PillButton)`
  max-width: 50%;
`;

export default AnswerControl;
