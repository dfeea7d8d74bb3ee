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

export const EMERGENCY_SIGNS = [
  'Sudden, severe or fast-growing pain in your belly or pelvis, above all if you could be pregnant',
  'Pain with fainting or very heavy bleeding',
  'Soaking a pad or tampon every hour for over two hours, and feeling dizzy or breathless',
  'Chest pain, trouble breathing, coughing blood, slurred speech or weakness on one side',
  'A high fever, rash or faintness while using a tampon. Take it out first',
  'Pain and being unable to pee, poo or keep fluids down',
  'Feeling that you might end your life',
];

export const SAME_DAY_SIGNS = [
  'You could be pregnant and have bleeding, pain on one side or pain at the tip of your shoulder',
  'Pelvic pain with a fever or chills',
  'A painful or swollen calf, or a new headache, while on the combined pill, patch or ring',
];

export const PROMPT_APPOINTMENT_SIGNS = [
  'Blood in your pee or poo',
  'Bleeding after sex, between periods or after menopause',
  'Period pain that is new, getting worse or not eased by painkillers',
  'A lump, a belly that stays swollen, or weight loss you cannot explain',
];
