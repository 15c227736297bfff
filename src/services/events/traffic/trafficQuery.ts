import escapeXml from 'escape-html';
import { z } from 'zod/v3';

import { lineField } from '@/domain/schemas/fieldSchemas';

import { parseJsonBody, type RequestSender } from '../../http/httpClient';
import { SourceError, toSourceError } from '../../http/sourceError';

const API_URL = 'https://api.trafikinfo.trafikverket.se/v2/data.json';

export interface ObjectType {
  name: 'Situation' | 'RoadCondition';
  schemaVersion: string;
}

export interface TrafficQuery {
  objectType: ObjectType;
  attributes: { limit: number } & Record<string, string | number | boolean>;
  fields: readonly string[];
  filter?: { operator: 'NE' | 'IN'; name: string; value: string };
}

export interface TrafficPage {
  items: unknown[];
  cursor?: string;
  /** Set when the service cut the list short or reported an error beside it. */
  error?: SourceError;
}

const itemsField = z.custom<unknown[]>(Array.isArray).optional();
const responseSchema = z.object({
  RESPONSE: z.object({
    RESULT: z
      .array(
        z.object({
          Situation: itemsField,
          RoadCondition: itemsField,
          // A string: the id has 19 digits, more than a number holds.
          INFO: z.object({ LASTCHANGEID: z.string().max(40).optional() }).catch({}),
          ERROR: z.object({ MESSAGE: lineField }).optional(),
        }),
      )
      .nonempty(),
  }),
});

function formatAttributes(attributes: Record<string, string | number | boolean>): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${escapeXml(String(value))}"`)
    .join(' ');
}

function buildRequestBody(apiKey: string, query: TrafficQuery): string {
  const { objectType, filter } = query;
  const attributes = formatAttributes({
    objecttype: objectType.name,
    namespace: 'road.trafficinfo',
    schemaversion: objectType.schemaVersion,
    ...query.attributes,
  });
  const condition = filter && formatAttributes({ name: filter.name, value: filter.value });
  return [
    `<REQUEST><LOGIN ${formatAttributes({ authenticationkey: apiKey })}/><QUERY ${attributes}>`,
    filter ? `<FILTER><${filter.operator} ${condition}/></FILTER>` : '',
    ...query.fields.map((field) => `<INCLUDE>${field}</INCLUDE>`),
    '</QUERY></REQUEST>',
  ].join('');
}

/** The status alone does not tell a bad key from a retired schema; the body does. */
function rethrowWithBody(error: unknown): never {
  const { code, message, details } = toSourceError(error);
  throw new SourceError(code, `${message} ${details.body?.slice(0, 300) ?? ''}`.trim(), details);
}

export interface TrafficConnection {
  sendRequest: RequestSender;
  trafficApiKey: string | null;
}

export async function sendTrafficQuery(
  { sendRequest, trafficApiKey }: TrafficConnection,
  query: TrafficQuery,
): Promise<TrafficPage> {
  if (!trafficApiKey) throw new SourceError('notConfigured', 'TRAFIKVERKET_API_KEY is not set');
  const { status, body } = await sendRequest(API_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/xml' },
    body: buildRequestBody(trafficApiKey, query),
  }).catch(rethrowWithBody);

  const [result] = responseSchema.parse(parseJsonBody(body)).RESPONSE.RESULT;
  const page = { items: result[query.objectType.name] ?? [], cursor: result.INFO.LASTCHANGEID };
  if (status !== 206 && !result.ERROR) return page;
  const message = `${API_URL} responded with status=${status}, error=${result.ERROR?.MESSAGE}`;
  return { ...page, error: new SourceError(status === 206 ? 'incomplete' : 'http', message) };
}
