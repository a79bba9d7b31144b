import './fonts.css';
import './panel/panel.css';

import {createRoot} from 'react-dom/client';

import PreviewPage from './panel/PreviewPage';
import {startPreview} from './startPreview';

// The phones' frames and the end-to-end test find the runtimes here.
window.preview = await startPreview();

createRoot(document.getElementById('root')).render(
  <PreviewPage preview={window.preview} />,
);
