// What react-native-web lacks, and the app's libraries expect.

import { TextInput } from 'react-native';

// @gorhom/bottom-sheet asks for this whenever one of its fields loses focus.
Object.assign(TextInput.State, {
  currentlyFocusedInput: (): Element | null =>
    document.querySelector('input:focus, textarea:focus'),
});

// react-native-svg hands React this attribute under its CSS name. The ring draws correctly, but
// React's complaint would put an error overlay on top of it.
const logError = console.error;
console.error = (...parts: unknown[]): void => {
  if (!parts.includes('transform-origin')) logError(...parts);
};
