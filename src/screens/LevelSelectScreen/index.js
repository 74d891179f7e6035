import { Screen } from '../../components/shared';
import TenseHeader from '../../components/TenseHeader';
import { LEVELS } from '../../config/constants';
import LevelCard from './components/LevelCard';
import MasteryChecklist from './components/MasteryChecklist';

export default function LevelSelectScreen({ route }) {
  const { tenseId } = route.params;
  return (
    <Screen header={<TenseHeader tenseId={tenseId} />}>
      {LEVELS.map(level => (
        <LevelCard key={level} tenseId={tenseId} level={level} />
      ))}
      <MasteryChecklist tenseId={tenseId} />
    </Screen>
  );
}
