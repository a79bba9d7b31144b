import {useEffect, useRef} from 'react';

import {isPhoneInRange, setPhonePosition} from '../phonePositions';
import NotificationList from './NotificationList';
import PanelButton from './PanelButton';

const PhoneFrame = ({phone, index, isSelected}) => {
  const {letter, launchCount} = phone;
  const {system, vibrator} = phone.fakes;
  const isInRange = isPhoneInRange(phone);
  const isScreenOn = system.isForeground();
  const {isShownOverLockScreen} = system;
  const articleRef = useRef(null);

  useEffect(() => {
    if (isSelected) {
      articleRef.current.scrollIntoView({block: 'nearest', inline: 'nearest'});
    }
  }, [isSelected]);

  // An SOS wakes the display.
  useEffect(() => {
    if (isShownOverLockScreen && !system.isForeground()) {
      system.setForeground(true);
    }
  }, [system, isShownOverLockScreen]);

  return (
    <article ref={articleRef} className="phone" aria-label={`Phone ${letter}`}>
      <header className="buttons">
        <span className="owner">
          <b>{letter}</b>
          {phone.getState().profile.name}
        </span>
        <PanelButton
          icon="sensors"
          label="In range"
          isOn={isInRange}
          onClick={() => setPhonePosition(phone, index, !isInRange)}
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
