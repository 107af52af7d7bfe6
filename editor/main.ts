import {
  parseHostMessage,
  type PageMessage,
} from '../src/components/richText/bridgeProtocol';
import { EditorPage } from './EditorPage';
import './styles.css';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

function sendMessage(message: PageMessage) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

const scroller = document.body.appendChild(document.createElement('main'));
const page = new EditorPage(scroller, sendMessage);

window.addEventListener('message', event => {
  const message = parseHostMessage(event.data);
  if (message) {
    page.handleMessage(message);
  }
});
window.addEventListener('resize', () => page.keepCursorVisible());
sendMessage({ type: 'ready' });
