export * from './accountMutations';
export * from './digestMutations';
export * from './documentMutations';
export * from './entityMutations';
export * from './meetingMutations';
export * from './noteMutations';
export * from './taskMutations';
