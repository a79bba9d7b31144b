import {useTranslation} from 'react-i18next';

import {eraseEverything} from '../../redux/appThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import ConfirmDialog from '../kit/ConfirmDialog';

const EraseDialog = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('settings.eraseTitle')}
      message={t('settings.eraseMessage')}
      confirmLabel={t('settings.eraseConfirm')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        runThunk(eraseEverything());
      }}
    />
  );
};

export default EraseDialog;
