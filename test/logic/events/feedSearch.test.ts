import { searchFeed } from '@/i18n/feedSearch';

import { installFakeClock } from '../../support/clock';
import { createNews, createSituation, createVma, createWarning } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

const createAccident = (id, road) => createSituation(['accident'], { id, road, location: road });

test.each([
  ['GIFTIG rok', ['vma-1']],
  ['bakterier', ['news-1']],
  ['malmo', ['news-1']],
  ['uppsala bakterier', []],
  ['vma', ['vma-1']],
  ['viktigt meddelande', ['vma-1']],
  ['vädervarning', ['weather-1-10']],
  ['weather orange', ['weather-1-10']],
  ['E4', ['traffic-4']],
  ['e 4', ['traffic-4']],
  ['E45', ['traffic-45']],
])('searching the feed for "%s" finds %j', async (query, expectedIds) => {
  const app = await launchAndPoll({
    vma: [createVma()],
    news: [createNews({ areas: ['Skåne län'] })],
    weather: [createWarning()],
    traffic: [createAccident('4', 'E 4'), createAccident('45', 'E45')],
  });
  expect(searchFeed(app.getItems(), query).map(({ event }) => event.id)).toEqual(expectedIds);
});
