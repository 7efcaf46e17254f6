/** For a test that provokes a refusal, whose cause the app writes to the log. */
export function muteWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}

afterEach(() => {
  if (jest.isMockFunction(console.warn)) console.warn.mockRestore();
});
