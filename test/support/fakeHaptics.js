export function createFakeHaptics() {
  return {
    playContact: jest.fn(),
    playSelection: jest.fn(),
    playSuccess: jest.fn(),
    playWarning: jest.fn(),
  };
}
