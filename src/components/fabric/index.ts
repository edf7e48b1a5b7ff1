export * from './FabricPicture';
