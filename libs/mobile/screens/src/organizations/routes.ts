import type { Area } from '../navigation/types';

export type OrganizationsParams = Record<never, never>;

export const organizationsArea: Area<OrganizationsParams> = {
  screens: {},
  writes: [],
};
