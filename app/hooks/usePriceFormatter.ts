import type { Product } from '@/app/services/billing';

import { useFormatters } from './useFormatters';

export function usePriceFormatter() {
  const { locale } = useFormatters();
  return ({ price, currency }: Pick<Product, 'price' | 'currency'>): string =>
    new Intl.NumberFormat(locale, { style: 'currency', currency }).format(price);
}
