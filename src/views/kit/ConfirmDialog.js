import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import AppText from './AppText';
import ModalFrame from './ModalFrame';
import PillButton from './PillButton';

/** Confirming calls `onConfirm` only; the caller then hides the dialog. */
const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <ModalFrame isVisible={isVisible} placement="center" onClose={onClose}>
      <Dialog>
        <ScrollView>
          <Content>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="secondaryText">{message}</AppText> : null}
            {children}
          </Content>
        </ScrollView>
        <PillButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
        <PillButton
          label={cancelLabel ?? t('common.cancel')}
          variant="text"
          onPress={() => onClose()}
        />
      </Dialog>
    </ModalFrame>
  );
};

const Dialog = styled.View`
  flex-shrink: 1;
  width: 88%;
  max-width: 400px;
  gap: 4px;
  margin-bottom: 24px;
  padding: 24px 24px 12px;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Content = styled.View`
  gap: 8px;
  padding-bottom: 16px;
`;

export default ConfirmDialog;
