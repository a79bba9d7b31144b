import NotificationList from './NotificationList';
import PanelButton from './PanelButton';
import {SWITCH_GROUPS} from './phoneSwitches';
import RelayLog from './RelayLog';

const PhoneControls = ({phone, phones}) => {
  const {compass, system, talkButtons} = phone.fakes;
  return (
    <>
      <section>
        <h2>What {phone.letter} sees as a relay</h2>
        <RelayLog phone={phone} phones={phones} />
      </section>
      {Object.entries(SWITCH_GROUPS).map(([heading, switches]) => (
        <section key={heading}>
          <h2>{heading}</h2>
          <div className="buttons">
            {switches.map(({label, icon, isOn, setOn}) => (
              <PanelButton
                key={label}
                icon={icon}
                label={label}
                isOn={isOn(phone)}
                onClick={() => setOn(phone, !isOn(phone))}
              />
            ))}
          </div>
        </section>
      ))}
      <section>
        <h2>Actions</h2>
        <div className="buttons">
          <PanelButton
            icon="restart_alt"
            label="Kill and relaunch"
            onClick={phone.restart}
          />
          <PanelButton
            icon="volume_up"
            label="Hold volume key"
            disabled={!talkButtons.isEnabled}
            title="Talks with Premium, on the Walkie tab"
            onPointerDown={() => talkButtons.emitButton('press')}
            onPointerUp={() => talkButtons.emitButton('release')}
          />
        </div>
        <label>
          Turn the phone
          <input
            type="range"
            min={-180}
            max={180}
            defaultValue={0}
            onChange={({target}) =>
              compass.setHeading((target.valueAsNumber + 360) % 360)
            }
          />
        </label>
        {system.openedTargets.length > 0 && (
          <p className="hint">
            The app last opened <code>{system.openedTargets.at(-1)}</code>
          </p>
        )}
      </section>
      <section>
        <h2>Notifications</h2>
        <NotificationList phone={phone} />
      </section>
    </>
  );
};

export default PhoneControls;
