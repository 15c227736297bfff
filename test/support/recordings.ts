import { readFileSync } from 'node:fs';
import path from 'node:path';

import { csvParse } from 'd3-dsv';

import { RECORDED_DATA_DIRECTORY, REFERENCE_DIRECTORY } from '../../scripts/recordingPaths';

export { RECORDED_DATA_DIRECTORY };

export function readRecording(relativePath) {
  return readFileSync(path.join(REFERENCE_DIRECTORY, 'sources/samples', relativePath), 'utf8');
}

export function readDataTable(relativePath) {
  return csvParse(readFileSync(path.join(REFERENCE_DIRECTORY, 'data', relativePath), 'utf8'));
}
