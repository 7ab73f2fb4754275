import type { Entitlement } from '@/app/domain/entitlement';

export type ProductId = 'pro_monthly' | 'pro_yearly' | 'course';

export interface Product {
  id: ProductId;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** The store's proof of a purchase, which the server verifies. */
export interface Receipt {
  store: string;
  productId: ProductId;
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'failed' };

export interface Billing {
  /** Resolves to an empty list where purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Resolves to the latest receipt of each purchase. It runs at launch, so it shows no prompt. */
  restore(): Promise<Receipt[]>;
  /** The store's own view, which only tells the app when to send receipts. It grants nothing. */
  currentEntitlement(): Promise<Entitlement | null>;
}

/** The Billing of a build that has no App Store or Google Play adapter. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => [],
  currentEntitlement: async () => null,
};
