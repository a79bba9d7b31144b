import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {eraseAllData} from '../../redux/appThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import ConfirmDialog from '../kit/ConfirmDialog';
import Notice from '../kit/Notice';

const EraseDialog = ({isVisible, onClose}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const isSosActive = useSelector(state => state.sos.own !== null);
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
        runThunk(eraseAllData());
      }}
    >
      {isSosActive && (
        <Notice variant="danger" message={t('settings.eraseSosWarning')} />
      )}
    </ConfirmDialog>
  );
};

export default EraseDialog;
