export * from './contact';
export * from './language';
export * from './limits';
export * from './permissions';
export * from './status';
export * from './text';
export * from './vocabulary';
