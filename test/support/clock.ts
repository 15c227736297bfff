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

/** Fakes the clock and all timers for each test of the calling file. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => jest.useRealTimers());
}
