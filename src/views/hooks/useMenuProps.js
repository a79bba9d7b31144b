import {useTranslation} from 'react-i18next';

import {useServices} from './useServices';

const LONG_PRESS_PATTERN_MS = [0, 15];

/** Returns props that open a menu on a long press, and from TalkBack's actions. */
export const useMenuProps = openMenu => {
  const {t} = useTranslation();
  const {vibrator} = useServices();
  return {
    onLongPress: () => {
      vibrator.vibrate(LONG_PRESS_PATTERN_MS);
      openMenu();
    },
    accessibilityActions: [{name: 'longpress', label: t('common.more')}],
    onAccessibilityAction: () => openMenu(),
  };
};
