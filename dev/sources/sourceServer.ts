import type { HttpFetch, HttpRequest } from '@/services/http/httpClient';
import hashText from '@emotion/hash';

import { answerShelterAddresses, answerShelterList } from './shelterStandIn';
import { EMPTY_SOURCE_DATA, type SourceData } from './sourceData';
import { createTrafficStandIn } from './trafficStandIn';

interface StandInResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

type Endpoint = keyof SourceData | 'shelterList' | 'shelterAddresses';
type Fault = 'hang' | 'disconnect' | StandInResponse;

export const SERVER_ERROR: StandInResponse = { status: 500, body: 'Internal Server Error' };

export function toFetchResponse({ status, body, headers }: StandInResponse) {
  const stream = new ReadableStream<Uint8Array>({
    start(controller) {
      controller.enqueue(new TextEncoder().encode(body));
      controller.close();
    },
  });
  return { status, headers: new Headers(headers), body: stream };
}

function findEndpoint(url: string, { body = '' }: HttpRequest): Endpoint | undefined {
  const isEnglish = url.includes('language=en');
  const routes: [prefix: string, endpoint: Endpoint][] = [
    ['https://api.krisinformation.se/v3/vmas', isEnglish ? 'englishVma' : 'vma'],
    ['https://api.krisinformation.se/v3/news', isEnglish ? 'englishNews' : 'news'],
    ['https://opendata-download-warnings.smhi.se/ibww/api/version/1/warning.json', 'weather'],
    ['https://inspire.mcf.se/skyddsrum/', 'shelterList'],
    ['https://services6.arcgis.com/', 'shelterAddresses'],
    ['https://polisen.se/api/events', 'police'],
    [
      'https://api.trafikinfo.trafikverket.se/v2/data.json',
      body.includes('objecttype="Situation"') ? 'traffic' : 'roadCondition',
    ],
  ];
  return routes.find(([prefix]) => url.startsWith(prefix))?.[1];
}

/** Answers the real addresses in the real formats, without a network. */
export function createSourceServer(initialData: Partial<SourceData> = {}) {
  const trafficStandIns = {
    traffic: createTrafficStandIn('Situation'),
    roadCondition: createTrafficStandIn('RoadCondition'),
  };
  const faults = new Map<Endpoint, Fault | null>();
  let data = EMPTY_SOURCE_DATA;
  let getServerTime: (() => number) | undefined;

  function updateData(changes: Partial<SourceData>): void {
    data = { ...data, ...changes };
    if (changes.traffic) trafficStandIns.traffic.replaceObjects(changes.traffic);
    if (changes.roadCondition) trafficStandIns.roadCondition.replaceObjects(changes.roadCondition);
  }

  async function buildResponse(url: string, request: HttpRequest): Promise<StandInResponse> {
    const endpoint = findEndpoint(url, request);
    if (!endpoint) throw new TypeError(`No stand-in answers url=${url}`);

    const fault = faults.get(endpoint);
    if (fault === 'hang') return new Promise(() => {});
    if (fault === 'disconnect') throw new TypeError('Network request failed');
    if (fault) return fault;

    if (endpoint === 'shelterList') return { status: 200, body: answerShelterList(url) };
    if (endpoint === 'shelterAddresses') return { status: 200, body: answerShelterAddresses(url) };
    if (endpoint === 'traffic' || endpoint === 'roadCondition') {
      const result = trafficStandIns[endpoint].answerQuery(request.body ?? '');
      return { status: 200, body: JSON.stringify(result) };
    }
    const body = JSON.stringify(data[endpoint]);
    const etag = `"${hashText(body)}"`;
    const isUnchanged = new Headers(request.headers).get('If-None-Match') === etag;
    return isUnchanged ? { status: 304, body: '' } : { status: 200, body, headers: { ETag: etag } };
  }

  async function answerRequest(url: string, request: HttpRequest): Promise<StandInResponse> {
    const response = await buildResponse(url, request);
    if (!getServerTime) return response;
    const headers = { Date: new Date(getServerTime()).toUTCString(), ...response.headers };
    return { ...response, headers };
  }

  const fetch: HttpFetch = async (url, request) =>
    toFetchResponse(await answerRequest(url, request));

  updateData(initialData);
  return {
    fetch,
    answerRequest,
    updateData,
    /** Without a clock, responses have no Date header. */
    setClock: (getTime: () => number) => void (getServerTime = getTime),
    setFault: (endpoint: Endpoint, fault: Fault | null) => void faults.set(endpoint, fault),
  };
}

export type SourceServer = ReturnType<typeof createSourceServer>;
