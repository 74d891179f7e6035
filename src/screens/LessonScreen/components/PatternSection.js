import { Pattern } from '../../../components/PatternList';
import { Columns } from '../../../components/shared';
import LessonSection from './LessonSection';

export default function PatternSection({ title, patterns, palette }) {
  return (
    <LessonSection icon="puzzle" title={title} palette={palette}>
      <Columns>
        {patterns.map(pattern => (
          <Pattern key={pattern.form} {...pattern} />
        ))}
      </Columns>
    </LessonSection>
  );
}
