import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CreateScreen} from '@screens/CreateScreen';
import {HomeScreen} from '@screens/HomeScreen';
import {TabBar} from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: {screen: HomeScreen, linking: 'home'},
    Create: {screen: CreateScreen, linking: 'create'},
  },
});
