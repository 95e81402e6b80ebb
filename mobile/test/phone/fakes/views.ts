import { phone, platform } from '../phone';

/** A view that only holds its props, for tests to find by test id and fire events on. */
function hostView(type: string, testID: string) {
  const { createElement } = jest.requireActual('react');
  return function HostView(props) {
    return createElement(type, { testID, ...props });
  };
}

export function createWebView() {
  const WebView = hostView('WebView', 'web-view');
  return { __esModule: true, default: WebView, WebView };
}

/** iOS shows a view: `fireEvent(view, 'valueChange', {}, date)`. Android shows `phone.dateDialog`. */
export function createDateTimePicker() {
  const closeWith = (report) => {
    phone.dateDialog = null;
    report();
  };
  const open = (props) => {
    if (platform !== 'android') throw new Error('DateTimePickerAndroid is not supported on iOS.');
    phone.dateDialog = {
      props,
      choose: (date) => closeWith(() => props.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date)),
      cancel: () => closeWith(() => props.onDismiss?.()),
    };
  };
  return {
    __esModule: true,
    default: hostView('DateTimePicker', 'date-time-picker'),
    DateTimePickerAndroid: { open, dismiss: async () => closeWith(() => {}) },
  };
}

/** Unmeasured rows have no height, and FlashList would render every one. */
export function createListMeasurements(file: string) {
  const ofHeight = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(file),
    measureParentSize: ofHeight(844),
    measureFirstChildLayout: ofHeight(844),
    measureItemLayout: ofHeight(100),
  };
}
