import { useTranslation } from 'react-i18next';
import { CHINESE, ENGLISH } from '../config/constants';

/** Helpers for content that has an English and a Chinese version. */
export default function useContentLanguage() {
  const { t, i18n } = useTranslation();
  const isChinese = i18n.language === CHINESE;
  return {
    isChinese,
    selectText: (textEn, textZh) => (isChinese ? textZh : textEn),
    /** In Chinese, the English name is kept as the subtitle, because schools use it. */
    getTenseTitles: tenseId => ({
      title: t(`tenses.${tenseId}`),
      subtitle: isChinese ? t(`tenses.${tenseId}`, { lng: ENGLISH }) : null,
    }),
  };
}
