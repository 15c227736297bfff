import { createContext, use } from 'react';

import { type Colors, LIGHT_COLORS } from './colors';

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}
