import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import PackLoader from '../../components/PackLoader';
import { Button, Columns, Screen } from '../../components/shared';
import TenseHeader from '../../components/TenseHeader';
import { getTense } from '../../config/tenses';
import { lessonCompleted } from '../../state/progressSlice';
import { viewLesson } from '../../state/progressThunks';
import CommonMistake from './components/CommonMistake';
import ExampleList from './components/ExampleList';
import ExplanationCard from './components/ExplanationCard';
import LessonCompletion from './components/LessonCompletion';
import LessonSection from './components/LessonSection';
import PatternSection from './components/PatternSection';
import SignalWords from './components/SignalWords';
import useScrollEnd from './hooks/useScrollEnd';

function Lesson({ pack, header }) {
  const { tenseId } = pack;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [speed, setSpeed] = useState(1);
  const scrollProps = useScrollEnd(() => dispatch(lessonCompleted(tenseId)));
  const { palette } = getTense(tenseId);

  useEffect(() => {
    dispatch(viewLesson(tenseId));
  }, [dispatch, tenseId]);

  return (
    <Screen
      hasColumns
      header={header}
      scrollProps={{ testID: 'lesson', ...scrollProps }}
      footer={
        <Button
          icon="pencil"
          label={t('lesson.practise')}
          palette={palette}
          onPress={() => navigation.navigate('LevelSelect', { tenseId })}
        />
      }
    >
      <ExplanationCard pack={pack} palette={palette} speed={speed} />
      <ExampleList
        pack={pack}
        palette={palette}
        speed={speed}
        onSpeedChange={setSpeed}
      />
      <PatternSection
        title={t('lesson.patterns')}
        patterns={pack.patterns}
        palette={palette}
      />
      {pack.bePatterns.length > 0 && (
        <PatternSection
          title={t('lesson.bePatterns')}
          patterns={pack.bePatterns}
          palette={palette}
        />
      )}
      <Columns>
        <LessonSection
          icon="magnify"
          title={t('lesson.signalWords')}
          palette={palette}
        >
          <SignalWords words={pack.signalWords} palette={palette} />
        </LessonSection>
        <LessonSection
          icon="alert"
          title={t('lesson.commonMistake')}
          palette={palette}
        >
          <CommonMistake mistake={pack.commonMistake} />
        </LessonSection>
      </Columns>
      <LessonCompletion tenseId={tenseId} />
    </Screen>
  );
}

export default function LessonScreen({ route }) {
  const { tenseId } = route.params;
  const header = <TenseHeader tenseId={tenseId} />;
  return (
    <PackLoader tenseId={tenseId} header={header}>
      {pack => <Lesson key={tenseId} pack={pack} header={header} />}
    </PackLoader>
  );
}
