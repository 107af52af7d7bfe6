import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { addNativeOnlyApis } from './nativeOnlyApis';
import { createPreviewPlatform } from './standIns';

addNativeOnlyApis();
const platform = createPreviewPlatform({
  serverUrl: import.meta.env.VITE_SERVER_URL,
});

createRoot(document.getElementById('root')!).render(
  <App platform={platform} />,
);
