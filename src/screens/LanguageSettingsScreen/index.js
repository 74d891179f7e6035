import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Card,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/shared';
import { CHINESE, ENGLISH } from '../../config/constants';
import { colors, palettes } from '../../config/theme';
import { selectSettings } from '../../state/selectors/settings';
import {
  tutorLanguageChanged,
  uiLanguageChanged,
} from '../../state/settingsSlice';

function LanguagePicker({ settingName, icon, value, onChange }) {
  const { t } = useTranslation();
  const title = t(`languageSettings.${settingName}.title`);
  const options = [ENGLISH, CHINESE].map(language => ({
    value: language,
    label: t('language.name', { lng: language }),
    icon: language === value ? 'check-bold' : undefined,
  }));

  return (
    <Card>
      <Row>
        <Icon name={icon} size={28} color={palettes.blue.fill} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText variant="detail" color={colors.textSecondary}>
        {t(`languageSettings.${settingName}.message`)}
      </AppText>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

export default function LanguageSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { uiLang, tutorLang } = useSelector(selectSettings);

  return (
    <Screen header={<ScreenHeader title={t('languageSettings.title')} />}>
      <LanguagePicker
        settingName="interface"
        icon="translate"
        value={uiLang}
        onChange={language => dispatch(uiLanguageChanged(language))}
      />
      <LanguagePicker
        settingName="tutor"
        icon="chat-question"
        value={tutorLang}
        onChange={language => dispatch(tutorLanguageChanged(language))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
