import {useTranslation} from 'react-i18next';

import EmptyState from './EmptyState';
import PillButton from './PillButton';

const ErrorState = ({title, message, onRetry, children}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title}
      message={message ?? t('errors.UNKNOWN')}
    >
      {onRetry && (
        <PillButton
          label={t('common.retry')}
          icon="refresh"
          onPress={() => onRetry()}
        />
      )}
      {children}
    </EmptyState>
  );
};

export default ErrorState;
