import {IdentifyScreen} from '@screens/IdentifyScreen';

export const identifyScreens = {Identify: {screen: IdentifyScreen, linking: 'identify'}};
