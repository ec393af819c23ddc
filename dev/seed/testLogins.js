export const TEST_PASSWORD = 'daymoon-test';

export const TEST_LOGINS = {
  alex: { displayName: 'Alex', email: 'alex@example.com', description: 'nurse on days and nights' },
  sam: { displayName: 'Sam', email: 'sam@example.com', description: 'office hours, shares with Alex' },
  robin: {
    displayName: 'Robin',
    email: 'robin@example.com',
    description: 'firefighter on 24/48, has invited Alex',
  },
};
