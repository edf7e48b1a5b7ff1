import {CollectionScreen} from '@screens/CollectionScreen';

export const libraryScreens = {
  Collection: {screen: CollectionScreen, linking: 'collections/:collectionId'},
};
