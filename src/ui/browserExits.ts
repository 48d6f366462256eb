// A phone has neither of these exits. Its own Back reaches the navigator and the open modal.

export function useUnloadWarning(isOn: boolean): void {}

export function useBrowserBack(isOn: boolean, onBack: () => void): void {}
