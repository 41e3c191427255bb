import { extractTownFromAddress } from './letter';

test.each([
  ['12 rue des Lilas\n69003 Lyon', 'Lyon'],
  ['3 av. Foch, 93200 Saint-Denis, France', 'Saint-Denis'],
  ['BP 12345\n75011 Paris Cedex 11', 'Paris'],
  ['12 bis, rue de l’Église\n75 011, Paris', 'Paris'],
  ['12 rue des Lilas 69003 Lyon France', 'Lyon'],
  ['1 rue Blénac 97200 Fort de France', 'Fort de France'],
  ['12 rue des Lilas', ''],
])('the town of %j is %j', (address, expectedTown) => {
  expect(extractTownFromAddress(address)).toBe(expectedTown);
});
