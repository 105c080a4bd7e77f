export { GestureDetector as DragArea } from 'react-native-gesture-handler';
