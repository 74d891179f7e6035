import { MAX_STARS } from '../config/constants';
import { colors } from '../config/theme';
import { Icon, Row } from './shared';

/** Decorative: the enclosing element's label states the count. */
export default function StarRow({
  starCount,
  size = 22,
  emptyColor = colors.starEmpty,
}) {
  return (
    <Row gap={0}>
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <Icon
          key={index}
          name="star"
          size={size}
          color={index < starCount ? colors.star : emptyColor}
        />
      ))}
    </Row>
  );
}
