import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useAppStateListener } from '../../hooks/appState';
import { usePlatform } from '../../hooks/services';
import { ThemeContext } from '../../hooks/theme';
import { TranslatorContext } from '../../hooks/translation';
import { createTranslator, resolveLanguage } from '../../i18n/translator';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';

/** Android does not restart the app when its language is changed in the system's settings. */
function useSystemLanguage() {
  const { locale } = usePlatform();
  const readLanguage = () => resolveLanguage(locale.listLanguages());
  const [language, setLanguage] = useState(readLanguage);
  useAppStateListener(() => setLanguage(readLanguage()));
  return language;
}

export function PreferencesProvider({ language = 'system', appearance = 'system', children }) {
  const { systemAppearance } = usePlatform();
  const systemLanguage = useSystemLanguage();
  const resolvedLanguage = resolveLanguage([language, systemLanguage]);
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
