export const DEMO_EMAIL = 'demo@almirah.test';
