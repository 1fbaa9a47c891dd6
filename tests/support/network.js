import { act } from "@testing-library/react-native";

const listeners = new Set();
let isConnected = true;

export const netInfoMock = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

/** Sets what NetInfo reports. It does not block requests. */
export function setNetworkConnected(value) {
  isConnected = value;
  act(() => listeners.forEach((listener) => listener({ isConnected })));
}
