import BottomSheet from './BottomSheet';
import Icon from './Icon';
import ListRow from './ListRow';

/**
 * A menu. Choosing calls `onClose`, then the action's `onPress`. Falsy entries
 * of `actions` are skipped, and one with `isSelected` is a radio option.
 */
const ActionSheet = ({isVisible, title, actions, onClose}) => (
  <BottomSheet
    isVisible={isVisible}
    title={title}
    isPadded={false}
    onClose={onClose}
  >
    {actions.filter(Boolean).map(action => (
      <ListRow
        key={action.key ?? action.label}
        role={action.isSelected === undefined ? 'button' : 'radio'}
        aria-checked={action.isSelected}
        icon={action.icon}
        title={action.label}
        subtitle={action.subtitle}
        tone={action.isDestructive ? 'danger' : 'accent'}
        isPremium={action.isPremium}
        trailing={
          action.isSelected ? <Icon name="check" tone="accent" /> : null
        }
        onPress={() => {
          onClose();
          action.onPress();
        }}
      />
    ))}
  </BottomSheet>
);

export default ActionSheet;
