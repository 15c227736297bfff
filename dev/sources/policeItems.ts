import { format } from 'date-fns/format';
import { sv } from 'date-fns/locale/sv';

import { formatSwedishIsoTime } from './swedishTime';

interface PoliceItemOptions {
  id: number;
  time: number;
  type: string;
  /** Omitted when the police name only the county. */
  municipality?: string;
  county: string;
  summary: string;
}

/** An event as polisen.se sends it. */
export function buildPoliceItem({
  id,
  time,
  type,
  municipality,
  county,
  summary,
}: PoliceItemOptions) {
  const isoTime = formatSwedishIsoTime(time);
  const incidentTime = format(isoTime.slice(0, 19), 'd MMMM HH.mm', { locale: sv });
  return {
    id,
    // The service pads neither the hour nor the separators: "2027-01-08 7:05:00 +01:00".
    datetime: isoTime.replace(/T0?/, ' ').replace('+', ' +'),
    name: `${incidentTime}, ${type}, ${municipality ?? county}`,
    summary,
    url: '/aktuellt/handelser/',
    type,
    location: { name: county, gps: '60.009226,17.271459' },
  };
}
