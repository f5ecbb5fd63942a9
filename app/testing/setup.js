import { configure } from "@testing-library/react-native";

import { resetHardware } from "./fakes/hardware";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-audio", () => require("./fakes/audio"));
jest.mock("expo-battery", () => require("./fakes/battery"));
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = { extra: { hasGoogleMapsKey: false } };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig },
  };
});
jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock("expo-keep-awake", () => require("./fakes/keepAwake"));
jest.mock("expo-location", () => require("./fakes/location"));
jest.mock("expo-notifications", () => require("./fakes/notifications"));
jest.mock("expo-secure-store", () => require("./fakes/secureStore"));
jest.mock("expo-sharing", () => require("./fakes/sharing"));
jest.mock("expo-sms", () => require("./fakes/sms"));
jest.mock("expo-sqlite", () => require("./fakes/sqlite"));
jest.mock("expo-task-manager", () => require("./fakes/taskManager"));
jest.mock("react-native-maps", () => require("./fakes/maps"));
jest.mock("react-native/Libraries/AppState/AppState", () =>
  require("./fakes/appState"),
);
jest.mock("react-native/Libraries/Linking/Linking", () =>
  require("./fakes/linking"),
);

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);

configure({ asyncUtilTimeout: 15_000 });
beforeEach(resetHardware);
