// A second entry, so that the character tables stay out of the app's first bundle.
export * from './src/matching';
