import { Button } from './shared';
import StoreResultNotice from './StoreResultNotice';

/**
 * A button that opens a store sheet, with its result above it, where it is sure to be in view.
 * `runner` is the screen's useThunkRunner, and `name` identifies the button to it.
 */
export default function StoreButton({ runner, name, ...buttonProps }) {
  return (
    <>
      <StoreResultNotice result={runner.getResult(name)} />
      <Button {...buttonProps} {...runner.getButtonState(name)} />
    </>
  );
}
