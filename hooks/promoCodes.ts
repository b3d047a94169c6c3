import { useQuery } from '@tanstack/react-query';

import { fetchAdvertisedCodes } from '@/lib/api/catalogue';
import { useCustomer } from '@/stores/session';
import { type PromoCode, promoCodeSchema, promoRefusal } from '@domain/promo';

import { useNow } from './clock';
import { useProfile } from './profile';

const NEWCOMER = { firstOrderUsed: false, firstOrderCodeHeldBy: null };

/** The advertised codes that this customer could use now. */
export function useOfferedCodes(): PromoCode[] {
  const { data: codes = [] } = useQuery({
    queryKey: ['advertisedCodes'],
    queryFn: fetchAdvertisedCodes,
    meta: { storedAs: promoCodeSchema.array() },
  });
  const { data: profile } = useProfile();
  const customer = useCustomer() ? profile : NEWCOMER;
  const now = useNow();
  return customer ? codes.filter((code) => !promoRefusal(code, customer, now)) : [];
}
