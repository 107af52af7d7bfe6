import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { WebViewHandle } from '../views';
import { WebViewHost } from './WebViewHost';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-webview', () => {
  const { Component, createElement } = require('react');
  return {
    WebView: class extends Component {
      injectJavaScript = mockInjectJavaScript;
      render = () => createElement('View', this.props);
    },
  };
});

function renderHost() {
  const props = {
    ref: createRef<WebViewHandle>(),
    onMessage: jest.fn(),
    onProcessTerminated: jest.fn(),
    onExternalLink: jest.fn(),
  };
  render(<WebViewHost {...props} html="<p></p>" accessibilityLabel="Note" />);
  return props;
}

const getWebView = () => screen.getByLabelText('Note');

test('a message with quotes and line breaks is injected as data', () => {
  const data = '"\'`\n\\</script>';

  renderHost().ref.current?.postMessage(data);

  const [script] = mockInjectJavaScript.mock.lastCall;
  expect(JSON.parse(/\{.*\}/.exec(script)![0])).toEqual({ data });
});

test('the page loads, and cannot navigate', () => {
  const { onExternalLink } = renderHost();
  const shouldLoad = getWebView().props.onShouldStartLoadWithRequest;

  expect(shouldLoad({ url: 'about:blank' })).toBe(true);
  expect(shouldLoad({ url: 'https://example.com' })).toBe(false);
  expect(onExternalLink.mock.calls).toEqual([['https://example.com']]);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  '%s replaces the view',
  event => {
    const { onProcessTerminated } = renderHost();
    const firstView = getWebView();

    fireEvent(firstView, event);

    expect(onProcessTerminated).toHaveBeenCalledTimes(1);
    expect(getWebView() === firstView).toBe(false);
  },
);
