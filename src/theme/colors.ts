import type { Severity } from '@/domain/events/event';

export type Tone = Severity | 'success' | 'neutral';

export interface ToneColors {
  /** Readable on `background`, on cards and on the page. */
  text: string;
  background: string;
  border: string;
}

export interface Colors {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  tint: string;
  border: string;
  /** Outlines of inputs and checkboxes, at 3:1 or more. */
  controlBorder: string;
  text: string;
  mutedText: string;
  primary: string;
  /** Selected pills and main buttons. */
  action: string;
  /** Text on `action`, on `primary` and on a tone's `text` colour. */
  inverseText: string;
  switchThumb: string;
  backdrop: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_COLORS: Colors = {
  scheme: 'light',
  page: '#F5F8FC',
  card: '#FFFFFF',
  tint: '#E8F4FC',
  border: '#D1DCE8',
  controlBorder: '#76879A',
  text: '#1A2B3C',
  mutedText: '#5A6B7D',
  primary: '#1B4F8A',
  action: '#33375D',
  inverseText: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(13, 27, 42, 0.55)',
  shadow: '0 2px 8px rgba(27, 79, 138, 0.1)',
  tones: {
    info: { text: '#1B4F8A', background: '#E8F4FC', border: '#B9D7EE' },
    moderate: { text: '#6B5200', background: '#FFF6D6', border: '#E8CF73' },
    severe: { text: '#9A3B00', background: '#FFEBDB', border: '#F2B88C' },
    extreme: { text: '#B3151B', background: '#FFEBEE', border: '#F0A5AB' },
    success: { text: '#1E6B2A', background: '#E8F5E9', border: '#B5DBB8' },
    neutral: { text: '#3F5063', background: '#E9EEF4', border: '#B9C6D5' },
  },
};

export const DARK_COLORS: Colors = {
  scheme: 'dark',
  page: '#0D1B2A',
  card: '#1B2838',
  tint: '#1E3450',
  border: '#2A3F55',
  controlBorder: '#7C8FA3',
  text: '#E8EEF4',
  mutedText: '#A8B8C8',
  primary: '#8FBDF0',
  action: '#8FBDF0',
  inverseText: '#0D1B2A',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  tones: {
    info: { text: '#A6CCF5', background: '#1A3352', border: '#33577F' },
    moderate: { text: '#F2D468', background: '#38300F', border: '#6B5B1C' },
    severe: { text: '#FFB680', background: '#42260F', border: '#80491D' },
    extreme: { text: '#FFA3A6', background: '#47191E', border: '#8C3038' },
    success: { text: '#94DBA0', background: '#15332A', border: '#2B6147' },
    neutral: { text: '#C9D5E2', background: '#25364A', border: '#45596F' },
  },
};

/** The same in both schemes, like the sign itself. */
export const SHELTER_SIGN_COLORS = {
  ground: '#F7A23B',
  restrictedGround: '#C3CCD6',
  symbol: '#10305A',
};
