import HeroScreen from '../../components/HeroScreen';
import { TwoColumnGrid } from '../../components/shared';
import { FAMILY_IDS } from '../../config/tenses';
import FamilyTile from './components/FamilyTile';
import HomeHero from './components/HomeHero';
import NextStepCard from './components/NextStepCard';
import Shortcuts from './components/Shortcuts';
import StorageWarning from '../../components/StorageWarning';

export default function HomeScreen() {
  return (
    <HeroScreen hero={<HomeHero />}>
      <StorageWarning />
      <NextStepCard />
      <TwoColumnGrid>
        {FAMILY_IDS.map(familyId => (
          <FamilyTile key={familyId} familyId={familyId} />
        ))}
      </TwoColumnGrid>
      <Shortcuts />
    </HeroScreen>
  );
}
