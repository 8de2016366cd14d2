import '@fontsource-variable/inter/index.css';
import {createRoot} from 'react-dom/client';
import './page.css';

// The panel loads this same page in a phone-sized iframe.
const hasPanel = window.self === window.top && window.innerWidth >= 820;

const Root = hasPanel
  ? (await import('./panel/DevPanel')).DevPanel
  : (await import('./PreviewApp')).PreviewApp;

createRoot(document.getElementById('root')!).render(<Root />);
