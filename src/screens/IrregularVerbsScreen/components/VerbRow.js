import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, IconButton, Row } from '../../../components/shared';
import SpeechRow from '../../../components/SpeechRow';
import { IRREGULAR_VERBS_TENSE_ID } from '../../../config/constants';
import { colors, palettes, spacing } from '../../../config/theme';
import useSpeech from '../../../hooks/useSpeech';
import { selectStarredVerbs } from '../../../state/selectors/verbs';
import { verbStarToggled } from '../../../state/verbsSlice';
import { formatVerbForms } from '../../../utils/irregularVerbs';
import { FORM_PALETTES } from './VerbLegend';

const FORM_COLORS = Object.values(FORM_PALETTES).map(({ edge }) => edge);

function VerbRow({ verb }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isStarred = useSelector(state =>
    selectStarredVerbs(state).includes(verb.base),
  );
  const speech = useSpeech({
    tenseId: IRREGULAR_VERBS_TENSE_ID,
    audioUrl: verb.audioUrl,
  });
  const forms = [[verb.base], verb.past, verb.pastParticiple].map(
    formatVerbForms,
  );

  return (
    <Row gap={spacing.xs}>
      <View style={styles.speechRow}>
        <SpeechRow
          speech={speech}
          label={[...forms, verb.meaningZh].join(', ')}
          palette={palettes.blue}
        >
          <Row canWrap gap={0} style={styles.forms}>
            {forms.map((form, index) => (
              <AppText key={index} variant="label" color={FORM_COLORS[index]}>
                {index < forms.length - 1 ? `${form},` : form}
              </AppText>
            ))}
          </Row>
          <AppText variant="detail" color={colors.textSecondary}>
            {verb.meaningZh}
          </AppText>
        </SpeechRow>
      </View>
      <IconButton
        role="checkbox"
        aria-checked={isStarred}
        icon={isStarred ? 'star' : 'star-outline'}
        label={t('verbs.star', { verb: verb.base })}
        color={isStarred ? palettes.gold.fill : colors.textSecondary}
        backgroundColor={isStarred ? colors.spokenWord : colors.background}
        onPress={() => dispatch(verbStarToggled(verb.base))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  speechRow: { flex: 1 },
  forms: { columnGap: spacing.xs + 2 },
});

export default memo(VerbRow);
