export { MaterialDesignIcons as Glyph } from '@react-native-vector-icons/material-design-icons/static';
export { View as Box, Text as PlainText } from 'react-native';
