import { useShares } from '@liasse/features';

/** Keeps the shares cached: offline, their tab lists them and a deletion names those affected. */
export function SharesBackground(): null {
  useShares();
  return null;
}
