import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Notice,
  Screen,
  ScreenHeader,
} from '../../components/shared';
import { palettes } from '../../config/theme';

/** `documentId` in its params is privacy or terms. */
export default function LegalDocumentScreen({ route }) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${route.params.documentId}`, {
    returnObjects: true,
  });

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      // It has no control, so the scroll view itself takes keyboard focus.
      scrollProps={{ tabIndex: 0 }}
    >
      <Notice icon="information" message={summary} palette={palettes.blue} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} variant="detail">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
