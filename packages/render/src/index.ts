// The phone imports this entry, so nothing that it reaches may use Node.
export * from './maths';
export * from './clips/manifest';
export * from './fabric';
export * from './cuts';
