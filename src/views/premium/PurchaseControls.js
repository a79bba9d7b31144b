import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {purchasePremium, restorePremium} from '../../redux/premiumThunks';
import {useErrorText} from '../hooks/useErrorText';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import {usePurchase} from './usePurchase';

const RESULT_KEYS = {pending: 'premium.pending', notOwned: 'premium.notOwned'};

const PurchaseControls = () => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const {price, activeThunk, outcome, callStore} = usePurchase();
  const resultKey = RESULT_KEYS[outcome.result];

  const getButtonProps = createThunk => ({
    isLoading: activeThunk === createThunk,
    disabled: activeThunk !== null && activeThunk !== createThunk,
    onPress: () => callStore(createThunk),
  });

  return (
    <>
      {outcome.errorCode && (
        <OutcomeNotice
          variant="danger"
          message={getErrorText(outcome.errorCode)}
        />
      )}
      {resultKey && <OutcomeNotice message={t(resultKey)} />}
      <PillButton
        label={price ? t('premium.buyWithPrice', {price}) : t('premium.buy')}
        {...getButtonProps(purchasePremium)}
      />
      <PillButton
        label={t('premium.restore')}
        variant="text"
        {...getButtonProps(restorePremium)}
      />
    </>
  );
};

const OutcomeNotice = styled(Notice)`
  margin-bottom: 8px;
`;

export default PurchaseControls;
