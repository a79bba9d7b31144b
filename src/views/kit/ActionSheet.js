import BottomSheet from './BottomSheet';
import ListRow from './ListRow';
import OptionRow from './OptionRow';

/**
 * A menu. Choosing calls `onClose`, then the action's `onPress`. Falsy entries
 * of `actions` are skipped, and one with `isSelected` is a radio option.
 */
const ActionSheet = ({isVisible, title, actions, onClose}) => {
  const renderAction = (action, index) => {
    const rowProps = {
      icon: action.icon,
      title: action.label,
      subtitle: action.subtitle,
      tone: action.isDestructive ? 'danger' : 'accent',
      isPremium: action.isPremium,
      onPress: () => {
        onClose();
        action.onPress();
      },
    };
    return action.isSelected === undefined ? (
      <ListRow key={index} trailing={null} {...rowProps} />
    ) : (
      <OptionRow key={index} isSelected={action.isSelected} {...rowProps} />
    );
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      isPadded={false}
      onClose={onClose}
    >
      {actions.filter(Boolean).map(renderAction)}
    </BottomSheet>
  );
};

export default ActionSheet;
