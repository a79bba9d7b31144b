import {useKeyboardVisible} from '../hooks/useKeyboardVisible';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import SosBanner from '../sos/SosBanner';
import TalkingStrip from '../walkie/TalkingStrip';
import ConnectionHint from './ConnectionHint';
import HomeBar from './HomeBar';
import PowerSavingOffer from './PowerSavingOffer';

/** What all four tabs share, above the tab named `tabName`. */
const HomeLayout = ({tabName, children}) => {
  const isKeyboardVisible = useKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <HomeBar
        isCompact={isKeyboardVisible || isShortWindow}
        hasBadge={!isKeyboardVisible}
      />
      <SosBanner />
      {tabName !== 'Walkie' && <TalkingStrip />}
      {!isKeyboardVisible && <ConnectionHint isBanner />}
      <PowerSavingOffer isHidden={isKeyboardVisible} />
      {children}
    </>
  );
};

export default HomeLayout;
