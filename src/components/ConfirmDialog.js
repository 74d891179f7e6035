import { palettes } from '../config/theme';
import { BottomSheet, Button } from './shared';
import StatusMessage from './StatusMessage';

/** Asks before a destructive action. `cancel` and `confirm` are { label, icon, onPress }. */
export default function ConfirmDialog({ title, message, cancel, confirm }) {
  return (
    <BottomSheet
      label={title}
      onClose={cancel.onPress}
      footer={
        <>
          <Button {...cancel} />
          <Button
            variant="outlined"
            palette={palettes.incorrect}
            {...confirm}
          />
        </>
      }
    >
      <StatusMessage pose="think" title={title} message={message} />
    </BottomSheet>
  );
}
