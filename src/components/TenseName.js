import { colors } from '../config/theme';
import useContentLanguage from '../hooks/useContentLanguage';
import { AppText } from './shared';

export default function TenseName({ tenseId, variant = 'heading', style }) {
  const { title, subtitle } = useContentLanguage().getTenseTitles(tenseId);
  return (
    <>
      <AppText variant={variant} maxFontSizeMultiplier={1.6} style={style}>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" color={colors.textSecondary} style={style}>
          {subtitle}
        </AppText>
      )}
    </>
  );
}
