import { START_TIME } from './items';

/** Fakes `Date.now` for each test of the calling file. Timers stay real. */
export function installFakeClock() {
  beforeEach(() => setClock(START_TIME));
  afterEach(() => jest.restoreAllMocks());
}

export function setClock(epochMs) {
  jest.spyOn(Date, 'now').mockReturnValue(epochMs);
}

export function advanceClock(durationMs) {
  setClock(Date.now() + durationMs);
}
