import {useEffect, useReducer, useState} from 'react';

import {MAX_PHONE_COUNT} from '../startPreview';
import {getPhoneScale} from './getPhoneScale';
import PanelButton from './PanelButton';
import PhoneControls from './PhoneControls';
import PhoneFrame from './PhoneFrame';

const REFRESH_INTERVAL_MS = 250;
const RELAY_INDEX = 1;

const PreviewPage = ({preview}) => {
  const {phones, hardware} = preview;
  const [selectedIndex, setSelectedIndex] = useState(RELAY_INDEX);
  const [isAdding, setIsAdding] = useState(false);
  const [, requestRender] = useReducer(count => count + 1, 0);

  // The fakes are plain objects that do not announce their changes.
  useEffect(() => {
    const intervalId = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const addPhone = async () => {
    setIsAdding(true);
    await preview.addPhone();
    setSelectedIndex(phones.length - 1);
    setIsAdding(false);
  };

  return (
    <div className="page" onClick={requestRender}>
      <aside>
        <section>
          <h1>Earshot preview</h1>
          <p className="hint">
            The real app on a simulated radio. Each phone reaches only its
            neighbors.
          </p>
          <div className="buttons">
            <PanelButton
              icon="add"
              label="Add phone"
              disabled={isAdding || phones.length >= MAX_PHONE_COUNT}
              onClick={addPhone}
            />
            <PanelButton
              icon="delete"
              label="Erase all"
              onClick={preview.resetAll}
            />
            <PanelButton
              icon="graphic_eq"
              label="Sample voice instead of microphone"
              isOn={hardware.usesSample}
              onClick={() => {
                hardware.usesSample = !hardware.usesSample;
              }}
            />
          </div>
        </section>
        <nav role="tablist" aria-label="Phone to control">
          {phones.map(({letter}, index) => (
            <button
              key={letter}
              type="button"
              role="tab"
              aria-selected={index === selectedIndex}
              onClick={() => setSelectedIndex(index)}
            >
              {letter}
            </button>
          ))}
        </nav>
        <PhoneControls
          key={selectedIndex}
          phone={phones[selectedIndex]}
          phones={phones}
        />
      </aside>
      <main style={{'--scale': getPhoneScale(phones.length)}}>
        {phones.map((phone, index) => (
          <PhoneFrame
            key={phone.letter}
            phone={phone}
            index={index}
            isSelected={index === selectedIndex}
          />
        ))}
      </main>
    </div>
  );
};

export default PreviewPage;
