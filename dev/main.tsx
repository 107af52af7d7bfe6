import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { addNativeOnlyApis } from './nativeOnlyApis';
import { createPreviewPlatform } from './standIns';
import { TestLogins } from './TestLogins';

const serverUrl: string = import.meta.env.VITE_SERVER_URL;

addNativeOnlyApis();
const platform = createPreviewPlatform({ serverUrl });

createRoot(document.getElementById('root')!).render(
  <>
    <TestLogins serverUrl={serverUrl} />
    <App platform={platform} />
  </>,
);
