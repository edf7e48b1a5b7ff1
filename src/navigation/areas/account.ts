import {ProfileScreen} from '@screens/ProfileScreen';

export const accountScreens = {
  Profile: {screen: ProfileScreen, linking: 'profile'},
};
