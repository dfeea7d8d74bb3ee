const COUNTRIES_BY_EMERGENCY_NUMBER = {
  '000': ['AU'],
  '15': ['FR', 'MA'],
  '101': ['IL'],
  '111': ['NZ'],
  '112': ['BE', 'DE', 'DK', 'ES', 'FI', 'IE', 'IN', 'IT', 'LU', 'NL', 'PL', 'PT', 'SE', 'ZA'],
  '113': ['NO'],
  '119': ['JP', 'KR'],
  '120': ['CN'],
  '144': ['AT', 'CH'],
  '190': ['TN'],
  '192': ['BR'],
  '911': ['CA', 'MX', 'US'],
  '995': ['SG'],
  '998': ['AE'],
  '999': ['GB'],
};

/** Medical emergency numbers by ISO country code. */
export const EMERGENCY_NUMBERS = new Map(
  Object.entries(COUNTRIES_BY_EMERGENCY_NUMBER).flatMap(([phoneNumber, countries]) =>
    countries.map((country) => [country, phoneNumber] as const),
  ),
);

export interface WarningSign {
  title: string;
  detail?: string;
}

export const EMERGENCY_SIGNS: WarningSign[] = [
  {
    title: 'Sudden, severe or fast-rising pain',
    detail: 'In your belly or pelvis, above all if you could be pregnant',
  },
  { title: 'Pain with fainting' },
  {
    title: 'Very heavy bleeding',
    detail:
      'With pain, dizziness or breathlessness. For example, a pad or tampon an hour for over two hours',
  },
  { title: 'Chest pain or trouble breathing', detail: 'Or coughing up blood' },
  { title: 'Slurred speech', detail: 'Or weakness on one side' },
  {
    title: 'Feeling ill with a tampon in',
    detail: 'A high fever, rash or faintness. Take it out first',
  },
  { title: 'Pain and unable to pee or poo', detail: 'Or pain and unable to keep fluids down' },
  { title: 'Feeling you might end your life' },
];

export const SAME_DAY_SIGNS: WarningSign[] = [
  {
    title: 'Bleeding, if you could be pregnant',
    detail: 'Or pain on one side or at the tip of your shoulder',
  },
  { title: 'Pelvic pain with a fever or chills' },
  {
    title: 'A painful or swollen calf',
    detail: 'Or a new headache, while on the combined pill, patch or ring',
  },
];

export const PROMPT_APPOINTMENT_SIGNS: WarningSign[] = [
  { title: 'Blood in your pee or poo' },
  { title: 'Unexpected bleeding', detail: 'After sex, between periods or after menopause' },
  { title: 'New or worsening period pain', detail: 'Or pain that painkillers do not ease' },
  {
    title: 'A lump or lasting swelling',
    detail: 'In your belly, or weight loss you cannot explain',
  },
];
