import {createRoot} from 'react-dom/client';
import {
  ScrollView,
  Text,
  type ScrollViewProps,
  type TextProps,
} from 'react-native';
import {phoneName} from '../phoneName';
import {startPhone} from './devPhone';
import {SystemBars} from './SystemBars';
import {transformProps} from './transformProps';

document.documentElement.lang = navigator.language;
// ARIA headings need a level, which React Native's headings do not have.
transformProps<TextProps>(Text, props =>
  props.role === 'heading' ? {...props, 'aria-level': 1} : props,
);
// In a browser, a scroll view must be reachable by keyboard.
transformProps<ScrollViewProps>(ScrollView, props => ({tabIndex: 0, ...props}));

window.devPhone = startPhone(phoneName);
void window.devPhone.then(phone =>
  createRoot(document.getElementById('system-bars')!).render(
    <SystemBars phone={phone} />,
  ),
);
