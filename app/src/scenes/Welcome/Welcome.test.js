import { fireEvent, screen } from "@testing-library/react-native";

import { phone } from "../../../testing/phone";
import { renderApp } from "../../../testing/renderApp";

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
