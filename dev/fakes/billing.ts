import type { Billing, PurchaseResult, Receipt } from '@/app/services/billing';
import { randomUUID } from 'expo-crypto';

export type PurchaseOutcome = PurchaseResult['status'];

const receipts: Receipt[] = [];

export const fakeBilling: Billing & { nextOutcome: PurchaseOutcome } = {
  nextOutcome: 'purchased',

  getProducts: async () => [
    { id: 'pro_yearly', price: 39.99, currency: 'EUR' },
    { id: 'pro_monthly', price: 5.99, currency: 'EUR' },
    { id: 'course', price: 79, currency: 'EUR' },
  ],

  async purchase(productId) {
    if (this.nextOutcome !== 'purchased') return { status: this.nextOutcome };
    const transaction = { transactionId: randomUUID(), purchasedAt: new Date().toISOString() };
    const receipt = { store: 'dev', productId, receipt: JSON.stringify(transaction) };
    receipts.push(receipt);
    return { status: 'purchased', receipt };
  },

  restore: async () => receipts,
  currentEntitlement: async () => null,
};

export function setPurchaseOutcome(outcome: PurchaseOutcome): void {
  fakeBilling.nextOutcome = outcome;
}
