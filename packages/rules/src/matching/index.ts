export { foldText, type TextRange } from './fold';
export * from './watched-terms';
