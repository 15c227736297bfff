// Writes the VMA sound: short rising arpeggios, unlike the sirens' long blasts on one note.
import { mkdirSync, writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { VMA_SOUND } from '@/services/device/notifications/vmaSound';

const SAMPLE_RATE_HZ = 22_050;
/** Three arpeggios and a rest. */
const PHRASE_FREQUENCIES_HZ = [523, 784, 1047, 0, 523, 784, 1047, 0, 523, 784, 1047, 0, 0, 0, 0, 0];
const NOTE_SECONDS = 0.125;
const FADE_SECONDS = 0.008;
/** Odd harmonics carry on a small speaker and through bedclothes, where a pure tone does not. */
const HARMONICS = [1, 3, 5, 7];
const PEAK_AMPLITUDE = 32_000;

function getSample(seconds: number): number {
  const noteIndex = Math.floor(seconds / NOTE_SECONDS);
  const frequencyHz = PHRASE_FREQUENCIES_HZ[noteIndex % PHRASE_FREQUENCIES_HZ.length] ?? 0;
  const noteSeconds = seconds - noteIndex * NOTE_SECONDS;
  const envelope = Math.min(
    1,
    noteSeconds / FADE_SECONDS,
    (NOTE_SECONDS - noteSeconds) / FADE_SECONDS,
  );
  const wave = HARMONICS.reduce(
    (sum, harmonic) =>
      sum + Math.sin(2 * Math.PI * frequencyHz * harmonic * noteSeconds) / harmonic,
    0,
  );
  return Math.round(PEAK_AMPLITUDE * envelope * wave);
}

const sampleCount = (SAMPLE_RATE_HZ * VMA_SOUND.durationMs) / 1000;
const samples = Array.from({ length: sampleCount }, (_, index) =>
  getSample(index / SAMPLE_RATE_HZ),
);
const file = new WaveFile();
file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
mkdirSync('assets/sounds', { recursive: true });
writeFileSync(`assets/sounds/${VMA_SOUND.fileName}`, file.toBuffer());
