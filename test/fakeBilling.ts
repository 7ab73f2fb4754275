import type { Entitlement } from '@/app/domain/entitlement';
import type { Billing, Receipt } from '@/app/services/billing';

export const RECEIPT: Receipt = { store: 'dev', productId: 'pro_yearly', receipt: 'receipt-1' };

export const PRO_ENTITLEMENT: Entitlement = {
  tier: 'pro',
  source: 'subscription',
  expiresAt: '2028-01-10T17:00:00.000Z',
};

/** A store without earlier purchases, in which every purchase succeeds. */
export function createFakeBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getProducts: async () => [
      { id: 'course', price: 79, currency: 'EUR' },
      { id: 'pro_monthly', price: 5.99, currency: 'EUR' },
      { id: 'pro_yearly', price: 39.99, currency: 'EUR' },
    ],
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: RECEIPT }) as const),
    restore: async () => [],
    currentEntitlement: async () => null,
    ...overrides,
  };
}
