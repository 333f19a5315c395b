export const DEMO_ADMIN = {
  email: 'admin@example.com',
  password: 'daymark-demo',
};
export const DEMO_EMPLOYEE = {
  email: 'amara.okafor@example.com',
  password: 'daymark-demo',
};

/** The PIN of every demo employee. */
export const DEMO_PIN = '2468';
