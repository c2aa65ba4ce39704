import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {registerRootComponent} from 'expo';
import {Text} from 'react-native';

import {usePreviewFonts} from './usePreviewFonts';

function DevApp() {
  return usePreviewFonts() ? (
    <Text style={{fontSize: 34}}>
      <MaterialDesignIcons name="bank-outline" size={34} /> Portico{' '}
      <Text style={{fontWeight: '600'}}>Portico</Text>{' '}
      <Text style={{fontWeight: '900'}}>Portico</Text>
    </Text>
  ) : null;
}

registerRootComponent(DevApp);
