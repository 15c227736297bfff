import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { resolveLanguage } from '@/domain/text/language';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { ReducedMotionContext, useSystemReducedMotion } from '@/hooks/useReducedMotion';
import { useServices } from '@/hooks/useRuntime';
import { useSetting } from '@/hooks/useUserData';
import { getTranslator } from '@/i18n/translator';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { ColorsContext } from '@/theme/useColors';

/** Provides the theme, language and motion preference, from the user's settings or else the phone's. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { applySystemTheme, getLanguageTag } = useServices();
  const [theme] = useSetting('theme');
  const [languageSetting] = useSetting('language');
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();
  const [languageTag, setLanguageTag] = useState(getLanguageTag);
  useForegroundEffect(useCallback(() => setLanguageTag(getLanguageTag()), [getLanguageTag]));
  const language = resolveLanguage(languageSetting, languageTag);

  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  useEffect(() => applySystemTheme(theme, colors.page), [applySystemTheme, theme, colors]);

  return (
    <I18nextProvider i18n={getTranslator(language).instance}>
      <ColorsContext value={colors}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </ColorsContext>
    </I18nextProvider>
  );
}
