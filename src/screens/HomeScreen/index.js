import { StyleSheet } from 'react-native';
import HeroScreen from '../../components/HeroScreen';
import { Row } from '../../components/shared';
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
      <Row canWrap style={styles.tiles}>
        {FAMILY_IDS.map(familyId => (
          <FamilyTile key={familyId} familyId={familyId} />
        ))}
      </Row>
      <Shortcuts />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
