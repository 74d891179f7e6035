import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { playPackAudio, stopAudio } from '../state/packThunks';
import { selectIsAudioMissing } from '../state/selectors/packs';

const NO_WORD_INDEX = -1;

function findSpokenWordIndex(words, positionMs) {
  return words.filter(word => word.startMs <= positionMs).length - 1;
}

/**
 * Plays one audio file of a pack. The playback state is local, so highlighting a word re-renders
 * only the calling component. Playback stops when that component unmounts or loses focus.
 */
export default function useSpeech({ tenseId, audioUrl, words }) {
  const dispatch = useDispatch();
  const isMissing = useSelector(state => selectIsAudioMissing(state, audioUrl));
  const [isPlaying, setIsPlaying] = useState(false);
  const [wordIndex, setWordIndex] = useState(NO_WORD_INDEX);
  const activePlayback = useRef(null);

  const play = useCallback(
    async (speed = 1) => {
      const playback = dispatch(
        playPackAudio({
          tenseId,
          audioUrl,
          speed,
          onProgress: positionMs =>
            setWordIndex(findSpokenWordIndex(words ?? [], positionMs)),
        }),
      );
      activePlayback.current = playback;
      setIsPlaying(true);
      setWordIndex(NO_WORD_INDEX);
      await playback;
      if (activePlayback.current === playback) {
        activePlayback.current = null;
        setIsPlaying(false);
      }
    },
    [dispatch, tenseId, audioUrl, words],
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (activePlayback.current) {
          dispatch(stopAudio());
        }
      },
      [dispatch],
    ),
  );

  return {
    play,
    isPlaying,
    isMissing,
    spokenWordIndex: isPlaying ? wordIndex : NO_WORD_INDEX,
  };
}
