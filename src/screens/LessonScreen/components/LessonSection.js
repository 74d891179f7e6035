import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Row } from '../../../components/shared';
import { spacing } from '../../../config/theme';

export default function LessonSection({ icon, title, palette, children }) {
  return (
    <Card>
      <Row gap={spacing.sm}>
        <Icon name={icon} color={palette.fill} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
