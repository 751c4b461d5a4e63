import HandsFreePickerScreen from './HandsFreePickerScreen';
import HandsFreeScreen from './HandsFreeScreen';

export const handsFreeScreens = [
  {name: 'HandsFreePicker', component: HandsFreePickerScreen},
  {name: 'HandsFree', component: HandsFreeScreen},
];
