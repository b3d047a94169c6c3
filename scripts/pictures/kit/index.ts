export * from './dish';
export * from './effects';
export * from './garnish';
export * from './paint';
export * from './produce';
export * from './scatter';
export * from './svg';
export * from './vessels';
