import { AppState, Platform } from 'react-native';
import { appForeground } from '../foreground';

function report(type, state?) {
  if (state) AppState.currentState = state;
  for (const [wanted, listener] of AppState.addEventListener.mock.calls) {
    if (wanted === type) listener(state);
  }
}

test("closing the system's shade counts as one return to the app", () => {
  const listener = jest.fn();
  AppState.currentState = 'active';
  appForeground.subscribe(listener);

  if (Platform.OS === 'ios') {
    report('change', 'inactive');
    report('change', 'active');
  } else {
    report('blur');
    report('focus');
  }

  expect(listener.mock.calls).toEqual([[true]]);
});
