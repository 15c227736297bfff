import { type IncomingEvent, SOURCE_IDS, type SourceId } from '@/domain/events/event';
import { compactAreaCodes } from '@/domain/places/municipalities';
import { openRegister } from '@/domain/shelters/register';
import { getErrorLogLines } from '@/services/diagnostics/errorLog';
import type { SourceDependencies } from '@/services/events/source';
import { createSource } from '@/services/events/sourceRegistry';
import type { RequestSender } from '@/services/http/httpClient';
import { SourceError, toSourceError } from '@/services/http/sourceError';
import { downloadRegister } from '@/services/shelters/downloadRegister';

const SAMPLE_COUNT = 3;

type CheckDependencies = SourceDependencies & { sendRequest: RequestSender };

interface SourceReport {
  name: string;
  lines: string[];
  error?: SourceError | null;
}

function describeEvent({ id, severity, issuedAt, areas, headline }: IncomingEvent): string {
  // As JSON, so that control characters from a source cannot reach the terminal.
  return JSON.stringify({ id, severity, issuedAt, areas: compactAreaCodes(areas), headline });
}

async function checkEventSource(sourceId: SourceId, dependencies: CheckDependencies) {
  const update = await createSource(sourceId, dependencies).fetchUpdate({
    sendRequest: dependencies.sendRequest,
    getCurrentTime: Date.now,
    sync: {},
    fetchedAt: null,
    knownEvents: [],
  });
  const events = [...new Map(update.events.map((event) => [event.id, event])).values()];
  const unplacedCount = events.filter(({ areas }) => areas.length === 0).length;
  const summary = `${events.length} events, ${unplacedCount} without a municipality`;
  const gapError = update.gapAreaCodes?.length
    ? new SourceError('incomplete', `Unreadable items: ${getErrorLogLines().at(-1)}`)
    : undefined;
  return {
    lines: [summary, ...events.slice(0, SAMPLE_COUNT).map(describeEvent)],
    error: update.error ?? gapError,
  };
}

async function checkShelters({ sendRequest, getLocator }: CheckDependencies) {
  const { pack, addressError } = await downloadRegister({
    sendRequest,
    locator: await getLocator(),
    previousRegister: null,
  });
  const register = openRegister(pack);
  const shelters = register.listIndexes(null, Infinity).map(register.getShelter);
  const restrictedCount = shelters.filter(({ isRestricted }) => isRestricted).length;
  const samples = shelters.slice(0, SAMPLE_COUNT).map((shelter) => JSON.stringify(shelter));
  return {
    lines: [`${shelters.length} shelters, ${restrictedCount} restricted`, ...samples],
    error: addressError,
  };
}

/** Fetches each source once, through the app's own fetchers and readers. */
export async function* checkSources(dependencies: CheckDependencies): AsyncGenerator<SourceReport> {
  for (const name of [...SOURCE_IDS, 'shelters'] as const) {
    const check =
      name === 'shelters' ? checkShelters(dependencies) : checkEventSource(name, dependencies);
    yield {
      name,
      ...(await check.catch((error: unknown) => ({ lines: [], error: toSourceError(error) }))),
    };
  }
}
