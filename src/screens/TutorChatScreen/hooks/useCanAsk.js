import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../state/selectors/network';
import { selectIsSending } from '../../../state/selectors/tutor';

/** The daily limit is not checked here, because only the server knows when it resets. */
export default function useCanAsk() {
  return useSelector(state => selectIsOnline(state) && !selectIsSending(state));
}
