import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CreateScreen} from '@screens/CreateScreen';
import {HomeScreen} from '@screens/HomeScreen';
import {LearnScreen} from '@screens/LearnScreen';
import {LibraryScreen} from '@screens/LibraryScreen';
import {MyProjectsScreen} from '@screens/MyProjectsScreen';
import {TabBar} from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: {headerShown: false},
  tabBar: props => <TabBar {...props} />,
  screens: {
    Home: {screen: HomeScreen, linking: 'home'},
    Learn: {screen: LearnScreen, linking: 'learn'},
    Library: {screen: LibraryScreen, linking: 'library'},
    Projects: {screen: MyProjectsScreen, linking: 'projects'},
    Create: {screen: CreateScreen, linking: 'create'},
  },
});
