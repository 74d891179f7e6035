import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, VARIANT_MAX_FONT_SCALES } from '../../config/theme';
import useContentColumn from '../../hooks/useContentColumn';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** `children` are placed after the title. */
export default function ScreenHeader({
  title,
  subtitle,
  color = colors.text,
  children,
}) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const column = useContentColumn(true);
  return (
    <Row style={[column, styles.header]}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle" color={color}>
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="caption"
            color={color}
            maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES.screenTitle}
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
  header: { paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
