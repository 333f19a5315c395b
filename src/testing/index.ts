export * from './accounts';
export * from './buttons';
export * from './createTestStore';
export * from './employees';
export * from './fakeAdapters';
export * from './mockApi';
export * from './renderScreen';
export * from './shifts';
