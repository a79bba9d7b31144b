import {createNativeError} from '../../test/fakes/createNativeError';

/**
 * The `Billing` interface without a store. `ownership` is what the store has
 * on record, and `purchaseResult` is how the next purchase ends.
 */
export const createFakeBilling = ({system, isOwned = false}) => {
  const checkInternet = () => {
    if (!system.deviceState.hasInternet) {
      throw createNativeError('NEEDS_INTERNET');
    }
  };
  const billing = {
    ownership: isOwned ? 'owned' : 'notOwned',
    purchaseResult: 'owned',
    purchase: async () => {
      checkInternet();
      if (billing.ownership === 'owned') {
        return 'owned';
      }
      if (billing.purchaseResult !== 'cancelled') {
        billing.ownership = billing.purchaseResult;
      }
      return billing.purchaseResult;
    },
    restore: async () => {
      checkInternet();
      return billing.ownership;
    },
    isOwned: async () => (await billing.restore()) === 'owned',
    getPrice: async () => {
      checkInternet();
      return '$4.99';
    },
  };
  return billing;
};
