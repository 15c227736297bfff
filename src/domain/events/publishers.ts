export interface Publisher {
  name: string;
  homepageUrl: string;
}

export const PUBLISHERS = {
  crisis: { name: 'Krisinformation.se', homepageUrl: 'https://www.krisinformation.se' },
  weather: { name: 'SMHI', homepageUrl: 'https://www.smhi.se' },
  traffic: { name: 'Trafikverket', homepageUrl: 'https://www.trafikverket.se' },
  police: { name: 'Polisen', homepageUrl: 'https://polisen.se' },
} as const satisfies Record<string, Publisher>;
