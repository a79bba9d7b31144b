import {useEffect} from 'react';

import {isPhoneInRange, placePhone} from '../phonePlacement';
import NotificationList from './NotificationList';
import PanelButton from './PanelButton';

const PhoneFrame = ({phone, index}) => {
  const {letter, launchCount} = phone;
  const {system, vibrator} = phone.fakes;
  const isInRange = isPhoneInRange(phone);
  const isScreenOn = system.isForeground();
  const {isShownOverLockScreen} = system;

  // An SOS wakes the display.
  useEffect(() => {
    if (isShownOverLockScreen && !system.isForeground()) {
      system.setForeground(true);
    }
  }, [system, isShownOverLockScreen]);

  return (
    <article className="phone" aria-label={`Phone ${letter}`}>
      <header className="buttons">
        <span className="letter">{letter}</span>
        <PanelButton
          icon="sensors"
          label="In range"
          isOn={isInRange}
          onClick={() => placePhone(phone, index, !isInRange)}
        />
        <PanelButton
          icon="light_mode"
          label="Screen"
          isOn={isScreenOn}
          onClick={() => system.setForeground(!isScreenOn)}
        />
      </header>
      <div className="display" data-vibrating={vibrator.isAlarmOn}>
        <iframe
          key={launchCount}
          name={letter}
          title={`Earshot on phone ${letter}`}
          src="./phone/index.html"
          inert={!isScreenOn}
        />
        {!isScreenOn && (
          <div className="shade">
            <h2>The screen is off</h2>
            <NotificationList phone={phone} />
          </div>
        )}
      </div>
    </article>
  );
};

export default PhoneFrame;
