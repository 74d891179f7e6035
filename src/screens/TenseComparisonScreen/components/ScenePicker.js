import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Illustration from '../../../components/Illustration';
import { Row } from '../../../components/shared';
import { SCENE_ILLUSTRATIONS } from '../../../config/tenses';
import { spacing } from '../../../config/theme';
import OptionTile from './OptionTile';

export default function ScenePicker({ value, palette, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('comparison.scene')} gap={spacing.sm}>
      {Object.entries(SCENE_ILLUSTRATIONS).map(([sceneId, illustration]) => (
        <OptionTile
          key={sceneId}
          label={t(`comparison.scenes.${sceneId}`)}
          isSelected={sceneId === value}
          palette={palette}
          style={styles.tile}
          onPress={() => onChange(sceneId)}
        >
          <Illustration name={illustration} size={38} />
        </OptionTile>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
