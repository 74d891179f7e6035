import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ENGLISH } from '../config/constants';
import { selectUiLanguage } from '../state/selectors/settings';
import { createI18n } from '../translations';

export default function TranslationProvider({ children }) {
  const language = useSelector(selectUiLanguage) ?? ENGLISH;
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
