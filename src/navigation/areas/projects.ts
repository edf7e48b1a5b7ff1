import {ProjectDetailsScreen} from '@screens/ProjectDetailsScreen';

export const projectScreens = {
  ProjectDetails: {screen: ProjectDetailsScreen, linking: 'projects/:projectId/details'},
};
