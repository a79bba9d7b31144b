import {AppError} from '../utils/AppError';
import {selectIsPremium} from './settingsSlice';
import {updateSettings} from './settingsThunks';

const cacheOwnership = isOwned => async (dispatch, getState) => {
  if (isOwned !== selectIsPremium(getState())) {
    await dispatch(updateSettings({premium: isOwned}));
  }
};

const grantIfOwned = result => async dispatch => {
  if (result === 'owned') {
    await dispatch(cacheOwnership(true));
  }
  return result;
};

/** Resolves to `owned`, `notOwned`, `pending` or `cancelled`. */
export const purchasePremium =
  () =>
  async (dispatch, getState, {services}) =>
    dispatch(grantIfOwned(await services.billing.purchase()));

export const restorePremium =
  () =>
  async (dispatch, getState, {services}) =>
    dispatch(grantIfOwned(await services.billing.restore()));

/** Picks up a completed pending purchase or a refund. Offline, the cache stays. */
export const recheckPremium =
  () =>
  async (dispatch, getState, {services}) => {
    const isOwned = await services.billing.isOwned().catch(() => null);
    if (isOwned !== null) {
      await dispatch(cacheOwnership(isOwned));
    }
  };

export const getPremiumPrice =
  () =>
  (dispatch, getState, {services}) =>
    services.billing.getPrice();

export const requirePremium = () => (dispatch, getState) => {
  if (!selectIsPremium(getState())) {
    throw new AppError('PREMIUM_REQUIRED', 'settings.premium is false');
  }
};
