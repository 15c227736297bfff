/** The file that scripts/assets/generateVmaSound.ts writes. Android allows no hyphen in the name. */
export const VMA_SOUND = { fileName: 'vma_alarm.wav', durationMs: 8000 };
