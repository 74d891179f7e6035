import CreditsScreen from '../screens/CreditsScreen';
import DownloadsScreen from '../screens/DownloadsScreen';
import ExerciseScreen from '../screens/ExerciseScreen';
import HomeScreen from '../screens/HomeScreen';
import IrregularVerbsScreen from '../screens/IrregularVerbsScreen';
import LanguageSettingsScreen from '../screens/LanguageSettingsScreen';
import LegalDocumentScreen from '../screens/LegalDocumentScreen';
import LessonScreen from '../screens/LessonScreen';
import LevelSelectScreen from '../screens/LevelSelectScreen';
import ListeningRoundScreen from '../screens/ListeningRoundScreen';
import ParentCornerScreen from '../screens/ParentCornerScreen';
import PaywallScreen from '../screens/PaywallScreen';
import ResultsScreen from '../screens/ResultsScreen';
import ReviewScreen from '../screens/ReviewScreen';
import SubscriptionScreen from '../screens/SubscriptionScreen';
import TenseComparisonScreen from '../screens/TenseComparisonScreen';
import TenseListScreen from '../screens/TenseListScreen';
import TutorChatScreen from '../screens/TutorChatScreen';
import VerbTestScreen from '../screens/VerbTestScreen';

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
  TutorChat: TutorChatScreen,
};

const PARENT_SCREENS = {
  ParentCorner: ParentCornerScreen,
  Downloads: DownloadsScreen,
  LanguageSettings: LanguageSettingsScreen,
  Subscription: SubscriptionScreen,
  Paywall: PaywallScreen,
  LegalDocument: LegalDocumentScreen,
  Credits: CreditsScreen,
};

export const SCREENS = { ...LEARNER_SCREENS, ...PARENT_SCREENS };

export const isParentRoute = route => route.name in PARENT_SCREENS;
