import Illustration from '../../../components/Illustration';
import SpeechRow from '../../../components/SpeechRow';
import SpokenSentence from '../../../components/SpokenSentence';
import useSpeech from '../../../hooks/useSpeech';

/** `onPlay` receives a function that plays this sentence again at a given speed. */
export default function ExampleRow({ sentence, svg, palette, speed, onPlay }) {
  const speech = useSpeech(sentence);

  function playSentence() {
    speech.play(speed);
    onPlay(speech.play);
  }

  return (
    <SpeechRow
      speech={speech}
      label={sentence.text}
      palette={palette}
      leading={<Illustration svg={svg} size={42} />}
      onPress={playSentence}
    >
      <SpokenSentence sentence={sentence} speech={speech} />
    </SpeechRow>
  );
}
