/** Props that open a menu on a long press, and from TalkBack's actions. */
export const getMenuProps = (t, openMenu) => ({
  onLongPress: openMenu,
  accessibilityActions: [{name: 'longpress', label: t('common.more')}],
  onAccessibilityAction: openMenu,
});
