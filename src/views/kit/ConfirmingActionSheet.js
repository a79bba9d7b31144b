import {useState} from 'react';

import ActionSheet from './ActionSheet';
import ConfirmDialog from './ConfirmDialog';

/**
 * An `ActionSheet` that asks first for any action with a
 * `confirmation: {title, message}`.
 */
const ConfirmingActionSheet = ({actions, ...sheetProps}) => {
  const [pendingAction, setPendingAction] = useState(null);
  const addConfirmation = action =>
    action?.confirmation
      ? {...action, onPress: () => setPendingAction(action)}
      : action;
  return (
    <>
      <ActionSheet actions={actions.map(addConfirmation)} {...sheetProps} />
      <ConfirmDialog
        isVisible={pendingAction !== null}
        confirmLabel={pendingAction?.label}
        isDestructive
        {...pendingAction?.confirmation}
        onConfirm={() => {
          setPendingAction(null);
          pendingAction.onPress();
        }}
        onClose={() => setPendingAction(null)}
      />
    </>
  );
};

export default ConfirmingActionSheet;
