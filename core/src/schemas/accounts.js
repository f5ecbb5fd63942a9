import {
  described,
  object,
  oneOf,
  orNull,
  string,
  text,
  time,
  uuid,
} from "./parts.js";

const phone = described(text(64), "In any usual spelling, Italy by default");

export const profileFields = {
  firstName: orNull(string),
  lastName: orNull(string),
  birthDate: described(orNull(string), "YYYY-MM-DD"),
  emergencyContactPhone: orNull(string),
  medicalNotes: orNull(string),
};

export const user = object({
  id: uuid,
  phone: string,
  ...profileFields,
  role: oneOf(["user", "operator"]),
  deviceId: orNull(string),
  createdAt: time,
  deletionRequestedAt: orNull(time),
});

export const session = object({ token: string, user });

export const codeRequest = object({ phone, language: orNull(text(35)) }, [
  "phone",
]);

export const verification = object(
  {
    phone,
    code: text(32),
    deviceId: described(orNull(text(200)), "Required, except for the portal"),
    client: oneOf(["device", "portal"]),
  },
  ["phone", "code"],
);

export const profile = object(profileFields, [
  "firstName",
  "lastName",
  "birthDate",
]);
