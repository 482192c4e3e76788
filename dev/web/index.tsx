import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserPlatform } from './browserPlatform';
import { addFonts } from './fonts';
import { devHandle } from './handle';
import { Panel } from './panel/Panel';

const platform = browserPlatform();

addFonts();
window.hairpinDev = devHandle;
registerRootComponent(() => <App platform={platform} />);
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
