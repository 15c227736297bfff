import type { SourceId } from './event';

interface Publisher {
  name: string;
  homepageUrl: string;
}

export const PUBLISHERS = {
  crisis: { name: 'Krisinformation.se', homepageUrl: 'https://www.krisinformation.se' },
  weather: { name: 'SMHI', homepageUrl: 'https://www.smhi.se' },
  traffic: { name: 'Trafikverket', homepageUrl: 'https://www.trafikverket.se' },
  police: { name: 'Polisen', homepageUrl: 'https://polisen.se' },
} as const satisfies Record<string, Publisher>;

const PUBLISHER_BY_SOURCE: Record<SourceId, Publisher> = {
  vma: PUBLISHERS.crisis,
  news: PUBLISHERS.crisis,
  weather: PUBLISHERS.weather,
  traffic: PUBLISHERS.traffic,
  roadCondition: PUBLISHERS.traffic,
  police: PUBLISHERS.police,
};

export function getPublisher(sourceId: SourceId): Publisher {
  return PUBLISHER_BY_SOURCE[sourceId];
}
