import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ANNA, renderApp } from "../../../testing/renderApp";

test.each([
  ["just after midnight", new Date(1990, 4, 1, 0, 5)],
  ["just before midnight", new Date(1990, 4, 1, 23, 55)],
])("a birth date picked %s keeps its day", async (_, picked) => {
  const user = { ...ANNA, birthDate: null };
  const session = { saveProfile: jest.fn(), getState: () => ({ user }) };
  renderApp({ user, services: { connection: { session } } });

  fireEvent.press(await screen.findByTestId("profile-birth-date"));
  fireEvent(
    screen.getByTestId("profile-birth-date-picker"),
    "valueChange",
    {},
    picked,
  );
  await screen.findByRole("button", { name: "Save", disabled: false });
  fireEvent.press(screen.getByTestId("profile-save"));
  await waitFor(() =>
    expect(session.saveProfile).toHaveBeenCalledWith(
      expect.objectContaining({ birthDate: "1990-05-01" }),
    ),
  );
});
