const CAST = [
  {
    firstName: "Giulia",
    birthDate: "1988-03-14",
    medicalNotes: "Allergic to penicillin.",
    details: { called112: true, tags: ["injured"], peopleCount: 2 },
  },
  {
    firstName: "Marco",
    birthDate: "1961-11-02",
    medicalNotes: "Type 1 diabetes; carries insulin.",
    details: { called112: true, tags: ["lost"], peopleCount: 1 },
  },
  {
    firstName: "Hannah",
    birthDate: "1995-07-21",
    details: { called112: false, tags: ["stuck"], peopleCount: 4 },
  },
  {
    firstName: "Luca",
    birthDate: "2002-01-30",
    medicalNotes: "Asthma.",
    details: { called112: true, tags: ["injured", "stuck"], peopleCount: 3 },
  },
  {
    firstName: "Elena",
    birthDate: "1974-09-08",
    details: { called112: false, tags: ["other"], peopleCount: 1 },
  },
];

/** A walker's profile, which says that it is pretend, and its alarm's details. */
export function characterOf(walker) {
  const { details, ...profile } = CAST[walker % CAST.length];
  return {
    profile: { ...profile, lastName: `Simulated ${walker + 1}` },
    details,
  };
}
