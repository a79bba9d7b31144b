import {NativeModules} from 'react-native';
import {AppError} from '../utils/AppError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotBilling} = NativeModules;

const PREMIUM_PRODUCT_ID = 'premium';

// Values of Play's BillingResponseCode.
const USER_CANCELED = '1';
const ITEM_ALREADY_OWNED = '7';
const NETWORK_ERROR = '12';

/** Returns the ownership that `purchases` prove, and acknowledges a new one. */
const settlePurchases = async purchases => {
  const premiumPurchases = purchases.filter(
    purchase => purchase.productId === PREMIUM_PRODUCT_ID,
  );
  const paid = premiumPurchases.find(purchase => purchase.isPurchased);
  if (!paid) {
    const isPending = premiumPurchases.some(purchase => purchase.isPending);
    return isPending ? 'pending' : 'notOwned';
  }
  // Play refunds a purchase left unacknowledged for three days. After a failure
  // here, the check on the next launch or resume tries again.
  if (!paid.isAcknowledged) {
    await EarshotBilling.acknowledgePurchase(paid.token).catch(
      reportUncaughtError,
    );
  }
  return 'owned';
};

const queryOwnership = async () =>
  settlePurchases(await EarshotBilling.queryPurchases());

const recoverFromPurchaseError = error => {
  if (error.code === USER_CANCELED) {
    return 'cancelled';
  }
  if (error.code === ITEM_ALREADY_OWNED) {
    return queryOwnership();
  }
  throw error;
};

const purchasePremium = () =>
  EarshotBilling.launchPurchase(PREMIUM_PRODUCT_ID).then(
    settlePurchases,
    recoverFromPurchaseError,
  );

const rethrowStoreError = cause => {
  throw new AppError(
    cause.code === NETWORK_ERROR ? 'NEEDS_INTERNET' : 'STORE_UNAVAILABLE',
    `Play Billing failed, responseCode=${cause.code}`,
    {cause},
  );
};

/** The `billing` service. */
export const createBilling = ({system}) => {
  // Play's client refuses to connect while it is already connecting.
  const runInOrder = createTaskQueue();

  // Offline, Play can report success and omit a purchase that the user owns.
  const callStore = async runCall => {
    if (!(await system.getDeviceState()).hasInternet) {
      throw new AppError('NEEDS_INTERNET', 'No validated internet connection');
    }
    return runInOrder(() => EarshotBilling.connect())
      .then(runCall)
      .catch(rethrowStoreError);
  };

  return {
    purchase: () => callStore(purchasePremium),
    restore: () => callStore(queryOwnership),
    isOwned: async () => (await callStore(queryOwnership)) === 'owned',
    getPrice: () =>
      callStore(() => EarshotBilling.getPrice(PREMIUM_PRODUCT_ID)),
  };
};
