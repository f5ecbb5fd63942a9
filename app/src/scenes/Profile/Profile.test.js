import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";

import { useSession } from "~/stores";

import { ANNA, renderApp } from "../../../testing/renderApp";

const press = async (testID) =>
  userEvent.press(await screen.findByTestId(testID));

async function open({ unsent = false } = {}) {
  const session = {
    signOut: jest.fn(),
    requestDeletion: jest.fn(),
    saveProfile: jest.fn(),
    getState: useSession.getState,
  };
  renderApp({
    services: { connection: { session }, hasUnsent: async () => unsent },
  });
  await press("tab-profile");
  return session;
}

test("what is typed during a slow save stays, still to be saved", async () => {
  const session = await open();
  let answer;
  session.saveProfile.mockReturnValue(new Promise((done) => (answer = done)));
  const name = await screen.findByTestId("profile-first-name");
  const notes = screen.getByTestId("profile-medical-notes");
  fireEvent.changeText(name, " Annamaria ");
  await press("profile-save");
  await waitFor(() => expect(session.saveProfile).toHaveBeenCalled());
  fireEvent.changeText(notes, "Asthma");

  await act(async () => {
    useSession.setState({ user: { ...ANNA, firstName: "Annamaria" } });
    answer();
  });
  expect(name).toHaveDisplayValue("Annamaria", { trim: false });
  expect(notes).toHaveDisplayValue("Asthma");
  expect(screen.getByTestId("profile-save")).toBeEnabled();
});

test.each([true, false])(
  "signing out asks first (something unsent: %s)",
  async (unsent) => {
    const session = await open({ unsent });
    await press("profile-sign-out");
    await screen.findByText(/cannot send an alarm until you sign in/);
    expect(Boolean(screen.queryByText(/not been sent yet/))).toBe(unsent);
    expect(session.signOut).not.toHaveBeenCalled();
    await press("dialog-confirm");
    await waitFor(() => expect(session.signOut).toHaveBeenCalled());
  },
);

test("deletion needs the word DELETE, and says when it failed", async () => {
  const session = await open();
  session.requestDeletion.mockRejectedValue({ code: "unreachable" });
  await press("profile-delete");
  for (const typed of ["", "delete", "DELET"]) {
    fireEvent.changeText(screen.getByTestId("profile-delete-word"), typed);
    expect(screen.getByTestId("dialog-confirm")).toBeDisabled();
  }
  fireEvent.changeText(screen.getByTestId("profile-delete-word"), "DELETE ");
  await press("dialog-confirm");
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
});

test("the privacy notice carries the data credits", async () => {
  await open();
  await press("privacy-link");
  expect(await screen.findByTestId("privacy-screen")).toHaveTextContent(
    /OpenStreetMap contributors \(ODbL\).*GeoNames \(CC BY 4\.0\).*Natural Earth/,
  );
});
