import {createRoot} from 'react-dom/client';

import App from '../../../App';
import {SisterAppsContext} from '../../../src/views/settings/useSisterApps';
import {SAMPLE_SISTER_APPS} from '../../sampleSisterApps';
import {createQrCamera} from './createQrCamera';

// Each phone has a window of its own, since modals and Dimensions use it. The
// runtimes share one radio, so they live in the page around the frames.
const {phones} = window.parent.preview;
const phone = phones.find(({letter}) => letter === window.name);
const root = createRoot(document.getElementById('root'));

phone.fakes.views.QrCamera = createQrCamera(phone, phones);
document.dir = phone.fakes.system.isRightToLeft ? 'rtl' : 'ltr';
root.render(
  <SisterAppsContext value={SAMPLE_SISTER_APPS}>
    <App runtime={phone.runtime} />
  </SisterAppsContext>,
);
window.addEventListener('pagehide', () => root.unmount());
