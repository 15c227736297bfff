import fc from 'fast-check';

import { addMargin } from '@/domain/map/camera';
import { getExpansionBox } from '@/domain/map/clustering';
import { createBoxAround, SWEDEN_BOX } from '@/domain/places/geometry';
import { openRegister } from '@/domain/shelters/register';
import { packShelters } from '@/services/shelters/packShelters';

import { getStandInShelters } from '../../../dev/sources/shelterStandIn';

const toViewport = (box, widthPx = 390) => ({ box, widthPx });

describe('shelters', () => {
  const shelters = getStandInShelters().slice(0, 8000);
  let register;
  beforeAll(async () => {
    register = openRegister(await packShelters(shelters, 0));
  });

  test('the clusters of the whole country count every shelter once', () => {
    const clusters = register.getClusters(toViewport(SWEDEN_BOX));
    expect(clusters.reduce((sum, { pointCount }) => sum + pointCount, 0)).toBe(shelters.length);
  });

  test('property: a layer covers the middle of the view with fewer than 150 markers', () => {
    const radii = fc.constantFrom(50, 900, 12_000, 150_000, 900_000);
    fc.assert(
      fc.property(
        fc.nat(7999),
        radii,
        fc.integer({ min: 320, max: 1400 }),
        (index, radiusMeters, widthPx) => {
          const box = createBoxAround(shelters[index], radiusMeters);
          const clusters = register.getClusters(toViewport(box, widthPx));
          const coveredIndexes = new Set(clusters.flatMap((cluster) => cluster.getIndexes()));

          expect(clusters.length).toBeLessThan(150);
          expect(
            register.points
              .findInBox(createBoxAround(shelters[index], radiusMeters / 4))
              .filter((entry) => !coveredIndexes.has(entry)),
          ).toEqual([]);
        },
      ),
    );
  });

  test('property: tapping clusters reaches any shelter within a dozen taps', () => {
    fc.assert(
      fc.property(fc.nat(7999), (index) => {
        let box = SWEDEN_BOX;
        for (let tapCount = 0; box && tapCount < 12; tapCount++) {
          const cluster = register
            .getClusters(toViewport(addMargin(box, 10)))
            .find((entry) => entry.getIndexes().includes(index));
          box = getExpansionBox(register.points, cluster);
        }
        expect(box).toBeNull();
      }),
    );
  });
});
