import type { Billing, ProductId, PurchaseResult, Receipt } from '@/app/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'expo-crypto';

export type PurchaseOutcome = PurchaseResult['status'];

interface Transaction {
  productId: ProductId;
  transactionId: string;
  purchasedAt: string;
}

const STORAGE_KEY = 'fakeBilling.transactions';
/** The periods that server/dev/fake_verifier.py grants. */
const PERIOD_DAYS = { pro_monthly: 30, pro_yearly: 365, course: 90 };

/** Transactions survive a restart and a change of account, as those of a store account do. */
async function loadTransactions(): Promise<Transaction[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]') as Transaction[];
}

function toReceipt({ productId, ...transaction }: Transaction): Receipt {
  return { store: 'dev', productId, receipt: JSON.stringify(transaction) };
}

function getExpiry({ productId, purchasedAt }: Transaction): string {
  return addMinutes(purchasedAt, PERIOD_DAYS[productId] * 24 * 60).toISOString();
}

export const fakeBilling: Billing & { nextOutcome: PurchaseOutcome } = {
  nextOutcome: 'purchased',

  getProducts: async () => [
    { id: 'pro_yearly', price: 39.99, currency: 'EUR' },
    { id: 'pro_monthly', price: 5.99, currency: 'EUR' },
    { id: 'course', price: 79, currency: 'EUR' },
  ],

  async purchase(productId) {
    if (this.nextOutcome !== 'purchased') return { status: this.nextOutcome };
    const purchasedAt = new Date().toISOString();
    const transaction = { productId, transactionId: randomUUID(), purchasedAt };
    const transactions = [...(await loadTransactions()), transaction];
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(transactions));
    return { status: 'purchased', receipt: toReceipt(transaction) };
  },

  restore: async () => (await loadTransactions()).map(toReceipt),

  async currentEntitlement() {
    const [latest] = (await loadTransactions()).sort((first, second) =>
      getExpiry(second).localeCompare(getExpiry(first)),
    );
    if (!latest) return null;
    const source = latest.productId === 'course' ? 'course' : 'subscription';
    return { tier: 'pro', source, expiresAt: getExpiry(latest) };
  },
};

export function setPurchaseOutcome(outcome: PurchaseOutcome): void {
  fakeBilling.nextOutcome = outcome;
}
