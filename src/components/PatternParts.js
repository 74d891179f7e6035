import { Fragment } from 'react';
import { palettes, rolePalettes, spacing } from '../config/theme';
import useContentLanguage from '../hooks/useContentLanguage';
import { AppText, Badge, Row } from './shared';

export default function PatternParts({ parts, style }) {
  const { selectText } = useContentLanguage();
  return (
    <Row canWrap gap={spacing.xs} style={style}>
      {parts.map(({ textEn, textZh, role }, index) => (
        <Fragment key={index}>
          {index > 0 && <AppText variant="caption">+</AppText>}
          <Badge
            label={selectText(textEn, textZh)}
            palette={rolePalettes[role] ?? palettes.neutral}
          />
        </Fragment>
      ))}
    </Row>
  );
}
