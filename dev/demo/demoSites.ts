export interface DemoShift {
  name: string;
  /** ISO weekdays. */
  weekdays: number[];
  /** Minutes after local midnight. */
  startMinute: number;
  durationMinutes: number;
  hasLunchBreak: boolean;
}

export interface DemoSite {
  name: string;
  stations: { name: string; model: string }[];
  /** Employees take these in turn. */
  shifts: DemoShift[];
  employeeNames: string[];
}

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const WEDNESDAY_TO_SUNDAY = [3, 4, 5, 6, 7];
const FRIDAY_TO_TUESDAY = [1, 2, 5, 6, 7];

function defineShift(
  name: string,
  weekdays: number[],
  startHour: number,
  durationHours: number,
  hasLunchBreak = false,
): DemoShift {
  return {
    name,
    weekdays,
    startMinute: startHour * 60,
    durationMinutes: durationHours * 60,
    hasLunchBreak,
  };
}

export const DEMO_SITES: DemoSite[] = [
  {
    name: 'Quayside kitchen',
    stations: [
      { name: 'Staff entrance', model: 'Pixel 8a' },
      { name: 'Bakery door', model: 'iPhone SE' },
    ],
    shifts: [
      defineShift('Kitchen day', MONDAY_TO_FRIDAY, 8, 9, true),
      defineShift('Bakery', FRIDAY_TO_TUESDAY, 6, 8),
      defineShift('Kitchen late', WEDNESDAY_TO_SUNDAY, 13.5, 8),
    ],
    employeeNames: [
      'Amara Okafor',
      'Luis Hernández',
      'Mei Lin Chen',
      'Tomasz Kowalski',
      'Priya Raman',
      'Jonas Berg',
      'Fatima Al-Sayed',
      'Daniel O’Connor',
      'Sofia Rossi',
      'Kwame Mensah',
      'Hannah Weiss',
      'Diego Morales',
      'Yuki Tanaka',
      'Grace Adeyemi',
      'Oliver Hughes',
      'Inês Carvalho',
      'Ravi Patel',
      'Chloé Martin',
      'Samuel Tesfaye',
      'Nadia Petrova',
    ],
  },
  {
    name: 'North warehouse',
    stations: [{ name: 'Loading bay', model: 'Galaxy Tab A9' }],
    shifts: [
      defineShift('Warehouse day', MONDAY_TO_FRIDAY, 7, 8.5, true),
      defineShift('Goods in', FRIDAY_TO_TUESDAY, 5.5, 8),
      defineShift('Dispatch', WEDNESDAY_TO_SUNDAY, 12, 8),
    ],
    employeeNames: [
      'Marcus Bell',
      'Aisha Khan',
      'Mateo Silva',
      'Erik Lindqvist',
      'Thandiwe Dlamini',
      'Minh Nguyen',
      'Patrick Doyle',
      'Elena Popescu',
      'Omar Haddad',
      'Ruth Goldberg',
      'Joseph Kamau',
      'Zeynep Yılmaz',
      'Callum Fraser',
      'Isabel Navarro',
      'Arjun Singh',
      'María Fernanda Gutiérrez de la Cruz',
    ],
  },
  {
    name: 'Market café',
    stations: [{ name: 'Back counter', model: 'iPad mini' }],
    shifts: [
      defineShift('Café opening', FRIDAY_TO_TUESDAY, 6.5, 6),
      defineShift('Café day', WEDNESDAY_TO_SUNDAY, 9, 8.5, true),
      defineShift('Café closing', FRIDAY_TO_TUESDAY, 12, 6),
    ],
    employeeNames: [
      'Emma Novak',
      'Noah Williams',
      'Leila Rahimi',
      'Ji-woo Park',
      'Ben Carter',
      'Camila Duarte',
      'Theo Papadopoulos',
      'Maya Cohen',
      'Ibrahim Diallo',
      'Freya Larsen',
      'Andrés Ruiz',
      'Tala Reyes',
    ],
  },
];
