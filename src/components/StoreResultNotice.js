import { useTranslation } from 'react-i18next';
import { palettes } from '../config/theme';
import useStoreName from '../hooks/useStoreName';
import { Notice } from './shared';

const FAILURE = { icon: 'alert-circle', palette: palettes.incorrect };

const APPEARANCES = {
  active: { icon: 'check-circle', palette: palettes.correct },
  pending: { icon: 'timer-sand', palette: palettes.gold },
  blocked: { icon: 'shield-account', palette: palettes.gold },
  nothingToRestore: { icon: 'information', palette: palettes.blue },
  failed: FAILURE,
  invalid: FAILURE,
  restoreFailed: FAILURE,
  manageFailed: FAILURE,
};

/** Explains the `result` of a purchase thunk, if it needs a message. */
export default function StoreResultNotice({ result }) {
  const { t } = useTranslation();
  const store = useStoreName();
  return (
    result in APPEARANCES && (
      <Notice
        isAnnounced
        message={t(`store.results.${result}`, { store })}
        {...APPEARANCES[result]}
      />
    )
  );
}
