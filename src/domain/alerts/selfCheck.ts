import type { AlertPreferences } from './preferences';
import type { Timestamp } from '../time/timestamps';

/** A system setting that keeps a warning from being seen or heard. */
export type SoundProblem =
  | { cause: 'channelBlocked' | 'channelSilent'; channel: 'vma' | 'weather' | 'news' }
  | { cause: 'doNotDisturb' | 'totalSilence' | 'soundsOff' | 'criticalAlertsOff'; channel: 'vma' };

export interface BackgroundCheckResult {
  time: Timestamp;
  outcome: 'success' | 'sourceFailure' | 'notificationFailure';
}

export interface SelfCheckInput {
  permission: 'granted' | 'denied' | 'undetermined';
  soundProblems: readonly SoundProblem[];
  preferences: AlertPreferences;
  hasOwnArea: boolean;
  isBackgroundAllowed: boolean;
  lastCheck: BackgroundCheckResult | null;
  /** A longer gap between background checks suggests that the system is holding the app back. */
  maxCheckAgeMs: number;
  areSourcesUnavailable: boolean;
  now: number;
}

/** One result per subject. Each is also the key of its text. */
const RESULTS = {
  permission: { passed: ['granted'], failed: ['denied', 'undetermined'] },
  vma: { passed: ['vmaOn'], failed: ['vmaOff'] },
  sound: {
    passed: ['audible'],
    failed: [
      'channelBlocked',
      'channelSilent',
      'doNotDisturb',
      'totalSilence',
      'soundsOff',
      'criticalAlertsOff',
    ],
  },
  weather: { passed: ['weatherOrange', 'weatherRed'], failed: ['weatherOff'] },
  news: { passed: ['newsOn'], failed: ['newsOff'] },
  areas: { passed: ['areasChosen'], failed: ['noArea'] },
  background: {
    passed: ['checkSucceeded'],
    failed: [
      'backgroundBlocked',
      'noCheck',
      'checkOverdue',
      'sourceFailure',
      'notificationFailure',
    ],
  },
  contact: { passed: [], failed: ['sourcesUnavailable'] },
} as const;

type Subject = keyof typeof RESULTS;
type ResultOf<S extends Subject> = (typeof RESULTS)[S]['passed' | 'failed'][number];
export type SelfCheckResult = ResultOf<Subject>;

export interface Finding {
  subject: Subject;
  result: SelfCheckResult;
  isPassed: boolean;
  channel?: SoundProblem['channel'];
}

function createFinding<S extends Subject>(subject: S, result: ResultOf<S>): Finding {
  return { subject, result, isPassed: RESULTS[subject].passed.some((passed) => passed === result) };
}

function getWeatherResult(preferences: AlertPreferences): ResultOf<'weather'> {
  const { notifyWeatherMinLevel: minLevel, notifyHazards } = preferences;
  if (minLevel === 'off' || notifyHazards.length === 0) return 'weatherOff';
  return minLevel === 'red' ? 'weatherRed' : 'weatherOrange';
}

function getBackgroundResult(input: SelfCheckInput): ResultOf<'background'> {
  const { isBackgroundAllowed, lastCheck, maxCheckAgeMs, now } = input;
  if (!isBackgroundAllowed) return 'backgroundBlocked';
  // The system does not report a block set by the user, so only a check that ran is proof.
  if (!lastCheck) return 'noCheck';
  if (now - Date.parse(lastCheck.time) >= maxCheckAgeMs) return 'checkOverdue';
  return lastCheck.outcome === 'success' ? 'checkSucceeded' : lastCheck.outcome;
}

function getSoundFindings({ permission, soundProblems }: SelfCheckInput): Finding[] {
  if (permission !== 'granted') return [];
  if (soundProblems.length === 0) return [createFinding('sound', 'audible')];
  return soundProblems.map(({ cause, channel }) => ({ ...createFinding('sound', cause), channel }));
}

/** The conditions for a warning to reach the user, the most important first, and one verdict. */
export function runSelfCheck(input: SelfCheckInput) {
  const { permission, preferences, hasOwnArea } = input;
  const findings = [
    createFinding('permission', permission),
    createFinding('vma', preferences.notifyVma ? 'vmaOn' : 'vmaOff'),
    ...(input.areSourcesUnavailable ? [createFinding('contact', 'sourcesUnavailable')] : []),
    ...getSoundFindings(input),
    createFinding('areas', hasOwnArea ? 'areasChosen' : 'noArea'),
    createFinding('weather', getWeatherResult(preferences)),
    createFinding('news', preferences.notifyNews ? 'newsOn' : 'newsOff'),
    createFinding('background', getBackgroundResult(input)),
  ];

  const problems = findings.filter(({ isPassed }) => !isPassed);
  const isVmaBlocked = problems.some(
    ({ subject, result, channel }) =>
      subject === 'permission' ||
      subject === 'vma' ||
      (result === 'channelBlocked' && channel === 'vma'),
  );
  const verdict = isVmaBlocked ? 'no' : problems.length > 0 ? 'maybe' : 'yes';
  return { verdict, problems, passes: findings.filter(({ isPassed }) => isPassed) } as const;
}
