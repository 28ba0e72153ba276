/** Allows console output of `level` in the current test, and returns the mock that receives it. */
export function captureConsole(level: 'warn' | 'error') {
  const consoleMock = jest.fn();
  jest.spyOn(console, level).mockImplementation(consoleMock);
  return consoleMock;
}
