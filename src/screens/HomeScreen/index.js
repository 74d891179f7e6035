import HeroScreen from '../../components/HeroScreen';
import StorageWarning from '../../components/StorageWarning';
import { FAMILY_IDS } from '../../config/tenses';
import FamilyTile from './components/FamilyTile';
import HomeHero from './components/HomeHero';
import NextStepCard from './components/NextStepCard';
import Shortcuts from './components/Shortcuts';
import TileGrid from './components/TileGrid';

export default function HomeScreen() {
  return (
    <HeroScreen hasColumns hero={<HomeHero />}>
      <StorageWarning />
      <NextStepCard />
      <TileGrid>
        {FAMILY_IDS.map(familyId => (
          <FamilyTile key={familyId} familyId={familyId} />
        ))}
      </TileGrid>
      <Shortcuts />
    </HeroScreen>
  );
}
