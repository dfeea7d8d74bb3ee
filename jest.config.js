const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/client'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/client/lib/'],
  setupFilesAfterEnv: ['<rootDir>/client/testing/setup.ts'],
}));

// The pure rules need no React Native runtime, so they run once, in Node.
const libProject = {
  displayName: 'lib',
  roots: ['<rootDir>/client'],
  testMatch: ['<rootDir>/client/lib/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
};

module.exports = {
  projects: [libProject, ...platformProjects],
  testTimeout: 60_000,
  // A worker otherwise grows to 2 GB, and can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
};
