// The library's JavaScript runs as it is; only the web view is replaced.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { signature } from './signature';

const mockInjectJavaScript = jest.fn();
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return createElement('WebView', { testID: 'web-view', ...props });
  },
}));

// PNG headers of 379 × 184 and 6 × 6 pixels.
const STROKE_IMAGE = 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAXsAAAC4';
const DOT_IMAGE = 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAYAAAAG';

function renderPad(props) {
  render(<signature.SignaturePad inkColor="#0A0A0A" {...props} />);
  return screen.getByTestId('web-view');
}

test('the page names no resource, forbids every load and has no unfilled placeholder', () => {
  const { html } = renderPad().props.source;

  expect(html).toContain("default-src 'none'");
  expect(html).not.toMatch(/<img|<link|\ssrc=|<%\w+%>/);
});

test.each([
  ['read', 'readSignature();true;'],
  ['clear', 'clearSignature();true;'],
])('%s runs %s in the page', (method, script) => {
  const ref = createRef();
  renderPad({ ref });

  ref.current[method]();

  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(script);
});

test.each([
  ['a stroke is read as its image', STROKE_IMAGE, STROKE_IMAGE],
  ['a dot is read as null', DOT_IMAGE, null],
  ['an empty pad is read as null', 'EMPTY', null],
])('%s', (_title, data, expected) => {
  const onRead = jest.fn();

  fireEvent(renderPad({ onRead }), 'message', { nativeEvent: { data } });

  expect(onRead).toHaveBeenCalledWith(expected);
});
