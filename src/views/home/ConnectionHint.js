import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {goOffline} from '../../redux/connectionThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import {getConnectionProblem} from './getConnectionProblem';

/** Says why the phone is offline against the user's will, and how to fix it. */
const ConnectionHint = ({isBanner}) => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const errorCode = useSelector(state => state.connection.errorCode);
  const isInterrupted = useSelector(state => state.connection.isInterrupted);
  const checks = useSelector(state => state.checks);
  const problem = getConnectionProblem(errorCode, checks);
  if (!problem) {
    return null;
  }

  const stayOffline = () => runThunk(goOffline());
  return (
    <Notice
      variant="danger"
      isBanner={isBanner}
      message={t(problem.messageKey)}
      actionLabel={t(problem.fixKey)}
      onAction={() => runThunk(problem.fixAction)}
      onDismiss={isInterrupted ? undefined : stayOffline}
    >
      {isInterrupted && (
        <PillButton
          label={t('home.stayOffline')}
          variant="text"
          isCompact
          onPress={stayOffline}
        />
      )}
    </Notice>
  );
};

export default ConnectionHint;
