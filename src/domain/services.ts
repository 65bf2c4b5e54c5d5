import type {Schemas} from '../api/types';

const SERVICE_BITS: Record<Schemas['Service'], number> = {
  showers: 1,
  bar: 2,
  workshop: 4,
  fuel: 8,
  photographer: 16,
  parking: 32,
  bike_hire: 64,
};

/* eslint-disable no-bitwise -- One mask comparison replaces a search for each service. */

export function createServiceMask(services: Schemas['Service'][]): number {
  return services.reduce((mask, service) => mask | SERVICE_BITS[service], 0);
}

/** Keeps the items that offer all of `services`. */
export function filterByServices<Item extends {serviceMask: number}>(
  items: Item[],
  services: Schemas['Service'][],
): Item[] {
  const mask = createServiceMask(services);
  return items.filter(item => (item.serviceMask & mask) === mask);
}
