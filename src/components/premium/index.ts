export * from './Benefits';
export * from './Offer';
export * from './Previews';
