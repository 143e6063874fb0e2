import { useCallback, useEffect, useState } from 'react';

import type { Product } from '../../billing/billing';
import { useApplication } from '../../context/ApplicationContext';

export type ProductsState = Product[] | 'loading' | 'unavailable';

/** Loads the prices on mount. The second element loads them again. */
export function useProducts(): [ProductsState, () => void] {
  const { entitlement } = useApplication();
  const [products, setProducts] = useState<ProductsState>('loading');

  const loadProducts = useCallback(() => {
    setProducts('loading');
    entitlement
      .getProducts()
      .then(setProducts, () => setProducts('unavailable'));
  }, [entitlement]);

  useEffect(loadProducts, [loadProducts]);

  return [products, loadProducts];
}
