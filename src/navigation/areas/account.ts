import {PremiumScreen} from '@screens/PremiumScreen';
import {ProfileScreen} from '@screens/ProfileScreen';

export const accountScreens = {
  Premium: {screen: PremiumScreen, linking: 'premium'},
  Profile: {screen: ProfileScreen, linking: 'profile'},
};
