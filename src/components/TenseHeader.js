import useContentLanguage from '../hooks/useContentLanguage';
import { ScreenHeader } from './shared';

export default function TenseHeader({ tenseId }) {
  const { getTenseTitles } = useContentLanguage();
  return <ScreenHeader {...getTenseTitles(tenseId)} />;
}
