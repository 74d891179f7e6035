import HeroScreen from '../../components/HeroScreen';
import { Columns } from '../../components/shared';
import TenseHeader from '../../components/TenseHeader';
import { LEVELS } from '../../config/constants';
import LevelCard from './components/LevelCard';
import MasteryChecklist from './components/MasteryChecklist';

export default function LevelSelectScreen({ route }) {
  const { tenseId } = route.params;
  return (
    <HeroScreen
      hasColumns
      header={<TenseHeader tenseId={tenseId} />}
      hero={<MasteryChecklist tenseId={tenseId} />}
    >
      <Columns alignItems="stretch">
        {LEVELS.map(level => (
          <LevelCard key={level} tenseId={tenseId} level={level} />
        ))}
      </Columns>
    </HeroScreen>
  );
}
