import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { colors } from '../config/theme';
import useReducedMotion from '../hooks/useReducedMotion';
import ExerciseScreen from '../screens/ExerciseScreen';
import HomeScreen from '../screens/HomeScreen';
import IrregularVerbsScreen from '../screens/IrregularVerbsScreen';
import LanguageScreen from '../screens/LanguageScreen';
import LessonScreen from '../screens/LessonScreen';
import LevelSelectScreen from '../screens/LevelSelectScreen';
import ListeningRoundScreen from '../screens/ListeningRoundScreen';
import ResultsScreen from '../screens/ResultsScreen';
import ReviewScreen from '../screens/ReviewScreen';
import TenseComparisonScreen from '../screens/TenseComparisonScreen';
import TenseListScreen from '../screens/TenseListScreen';
import VerbTestScreen from '../screens/VerbTestScreen';
import { selectUiLanguage } from '../state/selectors/settings';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

const LEARNER_SCREENS = {
  Home: HomeScreen,
  TenseList: TenseListScreen,
  Lesson: LessonScreen,
  LevelSelect: LevelSelectScreen,
  Exercise: ExerciseScreen,
  Results: ResultsScreen,
  Review: ReviewScreen,
  TenseComparison: TenseComparisonScreen,
  ListeningRound: ListeningRoundScreen,
  IrregularVerbs: IrregularVerbsScreen,
  VerbTest: VerbTestScreen,
};

export default function RootNavigator() {
  const hasLanguage = useSelector(selectUiLanguage) !== null;
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasLanguage ? (
          Object.entries(LEARNER_SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))
        ) : (
          <Stack.Screen name="Language" component={LanguageScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
