// The packed register: a header, fixed-width columns, the spatial index, then UTF-8 text.
// Opening it creates views and parses nothing. See docs/stored-data.md.

/** "VSR1" in little-endian order; the last character is the format version. */
const MAGIC_NUMBER = 0x31525356;
const HEADER_BYTES = 24;

export const MICRODEGREES_PER_DEGREE = 1e6;
export const TEXT_SEPARATOR = '\t';

interface PackHeader {
  shelterCount: number;
  indexByteCount: number;
  textByteCount: number;
  /** When the data was taken from the register, in epoch milliseconds. */
  dataTime: number;
}

function getByteLength({ shelterCount, indexByteCount, textByteCount }: PackHeader): number {
  const bytesPerShelter = 4 * 4 + 2 * 2 + 1;
  return HEADER_BYTES + shelterCount * bytesPerShelter + indexByteCount + textByteCount;
}

function createViews(buffer: ArrayBuffer, header: PackHeader) {
  let byteOffset = HEADER_BYTES;
  function takeView<View extends ArrayBufferView>(
    ViewType: new (buffer: ArrayBuffer, byteOffset: number, length: number) => View,
    length = header.shelterCount,
  ): View {
    const view = new ViewType(buffer, byteOffset, length);
    byteOffset += view.byteLength;
    return view;
  }

  // Widest first, so that every view is aligned.
  return {
    ...header,
    buffer,
    lats: takeView(Int32Array),
    lons: takeView(Int32Array),
    idKeys: takeView(Uint32Array),
    textEnds: takeView(Uint32Array),
    capacities: takeView(Uint16Array),
    municipalityNumbers: takeView(Uint16Array),
    restrictedFlags: takeView(Uint8Array),
    indexBytes: takeView(Uint8Array, header.indexByteCount),
    textBytes: takeView(Uint8Array, header.textByteCount),
  };
}

export function allocatePack(header: PackHeader) {
  const buffer = new ArrayBuffer(getByteLength(header));
  const { shelterCount, indexByteCount, textByteCount, dataTime } = header;
  new Uint32Array(buffer, 0, 4).set([MAGIC_NUMBER, shelterCount, indexByteCount, textByteCount]);
  new Float64Array(buffer, 16, 1).set([dataTime]);
  return createViews(buffer, header);
}

/** Throws for a cut-off file or one in another format. */
export function openPack(buffer: ArrayBuffer) {
  const [magicNumber, shelterCount = 0, indexByteCount = 0, textByteCount = 0] = new Uint32Array(
    buffer,
    0,
    4,
  );
  const [dataTime = 0] = new Float64Array(buffer, 16, 1);
  const header = { shelterCount, indexByteCount, textByteCount, dataTime };
  if (magicNumber !== MAGIC_NUMBER || buffer.byteLength !== getByteLength(header)) {
    throw new Error(
      `Invalid shelter pack: magicNumber=${magicNumber}, byteLength=${buffer.byteLength}`,
    );
  }
  return createViews(buffer, header);
}

/** The digits of a shelter number, which can be searched for without decoding any text. */
export function toIdKey(id: string): number {
  return Number(id.replace(/\D/g, '').slice(-9));
}
