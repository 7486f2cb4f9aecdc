export * from './lifecycle';
export * from './permissions';
