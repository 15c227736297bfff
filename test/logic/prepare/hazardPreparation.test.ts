import { BUNDLED_ITEMS } from '@/content/checklists';
import { getHazardPreparation } from '@/content/hazardPreparation';

import { installFakeClock } from '../../support/clock';
import { createWarning } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

describe.each(['WIND', 'SNOW', 'FLOODING', 'HIGH_TEMPERATURES', 'THUNDER', 'FIRE'])(
  'the preparation for a %s warning',
  (code) => {
    async function getPreparation() {
      const app = await launchAndPoll({ weather: [createWarning({ code })] });
      return getHazardPreparation(app.getItems()[0]);
    }

    test('has steps', async () => {
      expect((await getPreparation()).steps).not.toEqual([]);
    });

    test('names checklist items that exist', async () => {
      const { itemIds } = await getPreparation();
      expect(itemIds).not.toEqual([]);
      expect(BUNDLED_ITEMS.map(({ id }) => id)).toEqual(expect.arrayContaining(itemIds));
    });
  },
);
