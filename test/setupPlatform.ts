import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@/theme/unistyles";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// React Native's own mock never calls `onDismiss`, which the real iOS modal does after it closes.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { useEffect, useEffectEvent } = require("react");
  function Modal({ visible, onDismiss, children }) {
    const notifyDismissal = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible && require("react-native").Platform.OS === "ios") notifyDismissal();
    }, [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

// react-native-draggable-flatlist reads the deprecated `InteractionManager` whenever its data changes.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const warnOnce = jest.requireActual("react-native/Libraries/Utilities/warnOnce").default;
  return {
    __esModule: true,
    default: (key, message) => key !== "interaction-manager-deprecated" && warnOnce(key, message),
  };
});

require("react-native-reanimated").setUpTests();
