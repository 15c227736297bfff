import type { MapStyleElement } from 'react-native-maps';

import { DARK_COLORS } from '@/theme/colors';

export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: DARK_COLORS.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: DARK_COLORS.mutedText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: DARK_COLORS.page }] },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: DARK_COLORS.tones.neutral.border }],
  },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: DARK_COLORS.page }] },
];
