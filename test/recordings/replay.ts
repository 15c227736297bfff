import { openDataDirectory } from '../../scripts/data/dataFiles';
import { setClock } from '../support/clock';
import { readRecording, RECORDED_DATA_DIRECTORY } from '../support/recordings';
import { launchTestApp } from '../support/testApp';

/** Polls a source that answers with a recording, at the time of the recording. */
export async function replayRecording(sourceId, relativePath, isoTime, existingApp) {
  setClock(Date.parse(isoTime));
  const app =
    existingApp ??
    (await launchTestApp({ services: { files: openDataDirectory(RECORDED_DATA_DIRECTORY) } }));
  app.server.setFault(sourceId, { status: 200, body: readRecording(relativePath) });
  await app.runtime.loadAllRoads();
  await app.pollSource(sourceId);
  return app;
}
