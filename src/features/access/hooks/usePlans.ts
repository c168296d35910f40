import { useEffect, useReducer, useState } from 'react';
import { onForeground } from '../../../shared/onForeground';
import { useServices } from '../../../shared/services';
import type { Product } from '../../../shared/services/billing';
import { useAccess } from '../access';

/** The store's plans, asked for again whenever the prices or the trial may have changed. */
export function usePlans(onLoad: () => void) {
  const access = useAccess();
  const { billing, connectivity } = useServices();
  const [attempt, again] = useReducer((count: number) => count + 1, 0);
  const [products, setProducts] = useState<Product[]>();

  useEffect(() => {
    let wanted = true;
    void access.products().then(answer => {
      if (!wanted) return;
      setProducts(shown => answer ?? shown ?? []);
      if (answer) onLoad();
    });
    const stops = [
      onForeground(again),
      billing.onChange(again),
      connectivity.onChange(online => online && again()),
    ];
    return () => {
      wanted = false;
      stops.forEach(stop => stop());
    };
  }, [access, billing, connectivity, attempt, onLoad]);

  return {
    /** Undefined while loading, and empty where the store could not be reached. */
    products,
    reload() {
      setProducts(undefined);
      again();
    },
  };
}
