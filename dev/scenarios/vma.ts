import { MINUTE_MS } from '@/domain/time/durations';

import { buildEverydayData } from './everyday';
import { buildCrisisItem } from '../sources/crisisItems';

export function buildVmaData(now: number) {
  const origin = {
    id: '5301',
    time: now - 12 * MINUTE_MS,
    areas: ['Uppsala kommun'],
    sender: 'Räddningstjänsten',
  };
  return {
    ...buildEverydayData(now),
    vma: [
      buildCrisisItem({
        ...origin,
        headline: 'Viktigt meddelande till allmänheten i Uppsala',
        preamble: 'Det brinner i en lagerbyggnad i Boländerna och röken är giftig.',
        body: 'Räddningsledaren uppmanar alla i Boländerna, Fålhagen och Kungsängen att gå in och hålla dörrar, fönster och ventilation stängda.\r\n\r\nUndvik området så att räddningsfordon kommer fram. Lyssna på Sveriges Radio P4 Uppland för mer information.',
      }),
    ],
    englishVma: [
      buildCrisisItem({
        ...origin,
        headline: 'Important Public Announcement in Uppsala',
        preamble: 'A warehouse is on fire in Boländerna and the smoke is toxic.',
        body: 'The incident commander urges everyone in Boländerna, Fålhagen and Kungsängen to go indoors and keep doors, windows and ventilation shut.\r\n\r\nAvoid the area so that emergency vehicles can get through. Listen to Sveriges Radio P4 Uppland for more information.',
      }),
    ],
  };
}

export function buildVmaTestData(now: number) {
  return {
    vma: [
      buildCrisisItem({
        id: '5302',
        time: now - 20 * MINUTE_MS,
        headline: 'Utomhusvarningen provas i hela landet',
        body: 'I dag provas signalen Viktigt meddelande. Provet avslutas med signalen Faran över. Du behöver inte göra något.',
        areas: ['Sverige'],
        isTest: true,
      }),
    ],
  };
}
