import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';

/** Stands where a store's adapter goes. A build replaces it with the module that BILLING_ADAPTER names. */
export const storeAdapter = {
  async purchase() {
    throw new Refusal(t('plans.notForSale'));
  },
  async restore() {
    return undefined;
  },
};
