import { act, fireEvent, screen } from "@testing-library/react-native";

import { useSession } from "~/stores";

import { phone } from "../../../testing/phone";
import { ANNA, renderApp } from "../../../testing/renderApp";

jest.mock("~/navigation/ConsoleNavigator", () => () => null);

function open() {
  const session = { requestCode: jest.fn(), verifyCode: jest.fn() };
  renderApp({ user: null, services: { connection: { session } } });
  return session;
}

test("signed out, 112 is one tap away", async () => {
  open();
  fireEvent.press(await screen.findByTestId("call-112"));
  expect(phone.opened).toEqual(["tel:112"]);
});

test("a number from a picked country gets its code", async () => {
  const session = open();
  fireEvent.press(await screen.findByTestId("sign-in-country"));
  fireEvent.press(await screen.findByText("Austria"));
  fireEvent.changeText(screen.getByTestId("sign-in-phone"), "0664 1234567");
  fireEvent.press(screen.getByTestId("sign-in-send"));
  fireEvent.changeText(await screen.findByTestId("sign-in-code"), "123 456");
  fireEvent.press(screen.getByTestId("sign-in-verify"));
  await screen.findByRole("button", { name: "Sign in", busy: false });
  expect(session.verifyCode).toHaveBeenCalledWith("+436641234567", "123456");
});

test("a code that arrives although its request failed can be used", async () => {
  const session = open();
  session.requestCode.mockRejectedValue({ code: "unreachable" });
  fireEvent.changeText(
    await screen.findByTestId("sign-in-phone"),
    "347 1234567",
  );
  fireEvent.press(screen.getByTestId("sign-in-send"));
  fireEvent.press(await screen.findByTestId("sign-in-have-code"));
  expect(await screen.findByTestId("sign-in-code")).toBeOnTheScreen();
});

test("an operator whose role is revoked is told that alarms no longer ring here", async () => {
  renderApp({ user: { ...ANNA, role: "operator" } });
  await act(async () => {});
  expect(screen.queryByTestId("role-lost")).toBeNull();

  await act(async () => useSession.setState({ user: ANNA }));
  expect(screen.getByText(/will not show or ring here/)).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId("dialog-dismiss"));
  expect(screen.queryByTestId("role-lost")).toBeNull();
});
