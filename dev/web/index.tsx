import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { App } from '../../App';
import { browserPlatform } from './browserPlatform';
import { addFonts } from './fonts';
import { devHandle, mountStore } from './handle';
import { Panel } from './panel/Panel';

const platform = browserPlatform();

function Root(): ReactNode {
  return useStore(mountStore).isMounted && <App platform={platform} />;
}

addFonts();
window.hairpinDev = devHandle;
registerRootComponent(Root);
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
