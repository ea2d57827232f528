import { Navigator } from 'expo-router';
import { View } from 'react-native';
import { layout } from './theme';

function Screens() {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={[layout.fill, index !== state.index && { display: 'none' }]}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

/** The router's stack without its headers and animation, which a browser would load and not use. */
export const ScreenStack = () => (
  <Navigator>
    <Screens />
  </Navigator>
);
