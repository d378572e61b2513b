import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { usePlatform } from '../../hooks/services';
import { ThemeContext } from '../../hooks/theme';
import { TranslatorContext } from '../../hooks/translation';
import { createTranslator, resolveLanguage } from '../../i18n/translator';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';

export function PreferencesProvider({ language = 'system', appearance = 'system', children }) {
  const { locale, systemAppearance } = usePlatform();
  const resolvedLanguage = resolveLanguage([language, ...locale.listLanguages()]);
  const translator = useMemo(() => createTranslator(resolvedLanguage), [resolvedLanguage]);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [systemAppearance, appearance]);

  return (
    <TranslatorContext value={translator}>
      <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </TranslatorContext>
  );
}
