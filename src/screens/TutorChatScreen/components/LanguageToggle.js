import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SegmentedControl } from '../../../components/shared';
import { CHINESE, ENGLISH } from '../../../config/constants';
import { selectTutorLanguage } from '../../../state/selectors/tutor';
import { tutorLanguageChanged } from '../../../state/settingsSlice';

export default function LanguageToggle() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectTutorLanguage);
  return (
    <SegmentedControl
      isCompact
      label={t('tutor.language.label')}
      options={[ENGLISH, CHINESE].map(value => ({
        value,
        label: t('tutor.language.shortName', { lng: value }),
      }))}
      value={language}
      onChange={value => dispatch(tutorLanguageChanged(value))}
    />
  );
}
