import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, contentColumn, spacing } from '../../config/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

// The header does not scroll, so its text grows less than the content's.
const MAX_HEADER_FONT_SCALE = 1.3;

/** `children` are placed after the title. */
export default function ScreenHeader({
  title,
  subtitle,
  color = colors.text,
  children,
}) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          color={color}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="caption"
            color={color}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
