export * from './clusters';
export * from './injuries';
export * from './status';
export * from './summary';
export * from './timeline';
