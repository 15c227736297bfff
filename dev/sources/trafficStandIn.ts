type TrafficObject = Record<string, unknown>;

/** The service's change ids have 19 digits, more than a number holds. */
const CHANGE_ID_PREFIX = '7426311386';

/** Copies the fields named by dotted `paths`, as the service's INCLUDE elements do. */
function selectFields(value: unknown, paths: readonly string[][]): unknown {
  if (Array.isArray(value)) return value.map((entry) => selectFields(entry, paths));
  if (typeof value !== 'object' || value === null || paths.some((path) => path.length === 0)) {
    return value;
  }
  const entries = Object.entries(value).flatMap(([key, field]) => {
    const subpaths = paths.filter((path) => path[0] === key).map((path) => path.slice(1));
    return subpaths.length > 0 ? [[key, selectFields(field, subpaths)]] : [];
  });
  return Object.fromEntries(entries);
}

function isWhollySuspended({ Deviation }: TrafficObject): boolean {
  return Array.isArray(Deviation) && Deviation.every((deviation) => deviation?.Suspended === true);
}

/** One object type of Trafikverket's API: change ids, deletions, paging, filters and fields. */
export function createTrafficStandIn(objectType: 'Situation' | 'RoadCondition') {
  const records = new Map<unknown, { object: TrafficObject; changeNumber: number }>();
  let latestChangeNumber = 0;

  function storeObject(object: TrafficObject): void {
    if (JSON.stringify(records.get(object.Id)?.object) === JSON.stringify(object)) return;
    records.set(object.Id, { object, changeNumber: ++latestChangeNumber });
  }

  return {
    /** Objects that are no longer listed become deleted ones. */
    replaceObjects(items: readonly unknown[]): void {
      const objects = items.map((item) => ({ ...(item as TrafficObject) }));
      const listedIds = new Set(objects.map(({ Id }) => Id));
      for (const { object } of [...records.values()]) {
        if (!listedIds.has(object.Id)) storeObject({ ...object, Deleted: true });
      }
      objects.forEach(storeObject);
    },

    answerQuery(xml: string): unknown {
      const getAttribute = (name: string) => new RegExp(` ${name}="([^"]*)"`).exec(xml)?.[1];
      const minChangeNumber = Number(getAttribute('changeid')?.slice(CHANGE_ID_PREFIX.length) ?? 0);
      const includesDeleted = getAttribute('includedeletedobjects') === 'true';
      const excludesSuspended = xml.includes('<NE name="Deviation.Suspended"');
      const requestedIds = xml.includes('<IN ') ? getAttribute('value')?.split(',') : undefined;
      const skip = Number(getAttribute('skip') ?? 0);
      const paths = [...xml.matchAll(/<INCLUDE>(.*?)</g)].map(([, path = '']) => path.split('.'));

      const page = [...records.values()]
        .filter(({ changeNumber }) => changeNumber > minChangeNumber)
        .map(({ object }) => object)
        .filter((object) => includesDeleted || object.Deleted !== true)
        .filter((object) => !excludesSuspended || !isWhollySuspended(object))
        .filter((object) => requestedIds?.includes(String(object.Id)) ?? true)
        .slice(skip, skip + Number(getAttribute('limit')));

      const changeId = CHANGE_ID_PREFIX + String(latestChangeNumber).padStart(9, '0');
      const info = getAttribute('changeid') ? { LASTCHANGEID: changeId } : undefined;
      return { RESPONSE: { RESULT: [{ [objectType]: selectFields(page, paths), INFO: info }] } };
    },
  };
}
